declare module 'easysax' {
  /** Returns true for an element without attributes. */
  export type GetAttributes = () => Record<string, string | undefined> | true;

  export default class EasySax {
    static entityDecode(text: string): string;
    constructor(options: { autoEntity: boolean });
    on(event: 'startNode', listener: (name: string, getAttributes: GetAttributes) => void): void;
    on(event: 'endNode' | 'textNode' | 'cdata' | 'error', listener: ((text: string) => void) | null): void;
    write(xml: string): void;
    end(): void;
  }
}
