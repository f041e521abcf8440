import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadData, type SkData } from '@shopify/react-native-skia';

export async function loadBundledCallsignFont(): Promise<SkData> {
  const fontData = await loadData(Inter_800ExtraBold, (data) => data);
  if (!fontData) throw new Error('The asset Inter_800ExtraBold did not load');
  return fontData;
}
