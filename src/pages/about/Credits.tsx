import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenUrl } from '@/shared/feedback';
import { SPACE } from '@/shared/theme';
import { Card, Glyph, PressableArea, Section, ThemedText, UserText } from '@/shared/ui';

// Names and licence identifiers are not translated.
const CREDITS = [
  {
    titleKey: 'about.quranText',
    credit: 'Tanzil Quran Text (Uthmani 1.1)\n© 2007–2025 Tanzil Project\ntanzil.net · CC BY 3.0',
    url: 'https://tanzil.net',
  },
  {
    titleKey: 'about.translation',
    credit: 'Talal Itani\nClearQuran.com · CC BY-ND 4.0',
    url: 'https://www.clearquran.com',
  },
  {
    titleKey: 'about.fonts',
    credit:
      'Press Start 2P, JetBrains Mono, Scheherazade New, Noto Kufi Arabic, IBM Plex Sans Arabic, Noto Sans Bengali\nSIL Open Font License 1.1',
    url: 'https://openfontlicense.org',
  },
  {
    titleKey: 'about.icons',
    credit: 'Pixelarticons, © Gerrit Halfmann\nMIT License',
    url: 'https://pixelarticons.com',
  },
] as const;

export function Credits(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Section title={t('about.sources')}>
      <Card style={styles.card}>
        {CREDITS.map(({ titleKey, credit, url }) => (
          <PressableArea
            key={url}
            role="link"
            label={`${t(titleKey)}, ${credit}`}
            onPress={() => openUrl(url)}
            style={styles.credit}
          >
            <View style={styles.title}>
              <ThemedText variant="detailBold">{t(titleKey)}</ThemedText>
              <Glyph name="external-link" color="textSecondary" />
            </View>
            <UserText variant="detail" color="textSecondary">
              {credit}
            </UserText>
          </PressableArea>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACE.sm },
  credit: { padding: SPACE.sm },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});
