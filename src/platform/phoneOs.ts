/** A parameter of the pure conversion functions, so that tests cover both systems without React Native. */
export type PhoneOs = 'android' | 'ios';
