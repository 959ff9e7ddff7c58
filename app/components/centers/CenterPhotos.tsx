import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { MAX_WIDTH, RADIUS, SPACE } from '../../utils/look';
import { photoUrl } from '../../utils/settings';

const ASPECT = 1.6;
/** How much of the next photo shows, as the sign that there is one. */
const PEEK = 24;

export function CenterPhotos({ photos }: { photos: string[] }): ReactNode {
  const { t } = useTranslation();
  const { grey } = usePalette();
  const [missing, setMissing] = useState<string[]>([]);
  const shown = [...new Set(photos)].filter((photo) => !missing.includes(photo));
  const room = Math.min(useWindowDimensions().width, MAX_WIDTH) - 2 * SPACE.lg;
  const width = shown.length > 1 ? room - PEEK : room;
  if (shown.length === 0) return null;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      role="group"
      aria-label={t('center.photos')}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + SPACE.sm}
      decelerationRate="fast"
      style={styles.strip}
      contentContainerStyle={styles.photos}
    >
      {shown.map((photo, index) => (
        <Image
          key={photo}
          source={photoUrl(photo)}
          accessible
          accessibilityLabel={t('center.photo', { place: index + 1, total: shown.length })}
          contentFit="cover"
          onError={() => setMissing((before) => [...before, photo])}
          style={[styles.photo, { width, height: width / ASPECT, backgroundColor: grey }]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  photos: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  photo: { borderRadius: RADIUS.tile },
});
