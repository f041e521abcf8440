import { Skia, type SkData } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';

/** Reads the app's callsign font from disk, because Jest has no asset server. */
export async function loadTestCallsignFont(): Promise<SkData> {
  const fontPath = require.resolve('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf');
  return Skia.Data.fromBytes(new Uint8Array(readFileSync(fontPath)));
}
