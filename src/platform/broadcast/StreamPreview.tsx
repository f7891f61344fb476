import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NativeStreamPreview } from '../../../modules/stream-publisher';

export function StreamPreview(): ReactNode {
  return <NativeStreamPreview style={StyleSheet.absoluteFill} />;
}
