import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';
import { usePendingConfirmation, type PendingConfirmation } from '@/context/ConfirmContext';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

/** Shows the question that `useConfirm` asked. */
export function ConfirmSheet() {
  const confirmation = usePendingConfirmation();
  return (
    <BottomSheet
      isOpen={confirmation !== null}
      onClose={() => confirmation?.respond(false)}
      footer={confirmation && <ResponseButtons {...confirmation} />}
    >
      {confirmation && <Question {...confirmation} />}
    </BottomSheet>
  );
}

function Question({ imageUri, title, subtitle, message }: PendingConfirmation) {
  return (
    <View style={styles.question}>
      {imageUri !== undefined && <Image source={{ uri: imageUri }} cachePolicy="none" style={styles.image} />}
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="label" color="textSecondary" isCentered>
          {subtitle}
        </AppText>
      )}
      <AppText variant="label" color="textTertiary" isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

function ResponseButtons({ confirmLabel, cancelLabel = 'Cancel', isDestructive, respond }: PendingConfirmation) {
  return (
    <>
      <Button label={confirmLabel} variant={isDestructive ? 'destructive' : 'primary'} onPress={() => respond(true)} />
      <Button label={cancelLabel} variant="neutral" onPress={() => respond(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.md },
  image: {
    width: 140,
    height: 112,
    marginBottom: spacing.md,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
  message: { marginTop: spacing.xs },
});
