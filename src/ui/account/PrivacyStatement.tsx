import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Image from 'lucide-react-native/icons/image';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import Receipt from 'lucide-react-native/icons/receipt';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLLECTED_DATA, type CollectedData } from '@/core/account/collectedData';
import { CardList } from '@/ui/components/Card';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

const TOPIC_ICONS = {
  contactInfo: Mail,
  userContent: NotebookText,
  identifiers: Fingerprint,
  purchases: Receipt,
  location: MapPin,
  qrCodes: QrCode,
  photos: Image,
  routes: Route,
};

interface PrivacyTopicsProps {
  heading: string;
  topics: (keyof typeof TOPIC_ICONS)[];
}

function PrivacyTopics({ heading, topics }: PrivacyTopicsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading>{heading}</SectionHeading>
      <CardList>
        {topics.map((topic) => (
          <View key={topic} accessible style={styles.topic}>
            <Inline>
              <Glyph icon={TOPIC_ICONS[topic]} />
              <Typography variant="strong">{t(`privacy.topics.${topic}.title`)}</Typography>
            </Inline>
            <Typography color="quiet">{t(`privacy.topics.${topic}.detail`)}</Typography>
          </View>
        ))}
      </CardList>
    </>
  );
}

function listCategories({ isLinked }: { isLinked: boolean }): CollectedData['category'][] {
  return COLLECTED_DATA.filter((data) => data.isLinked === isLinked).map((data) => data.category);
}

export function PrivacyStatement(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Typography>{t('privacy.intro')}</Typography>
      <PrivacyTopics heading={t('privacy.linked')} topics={listCategories({ isLinked: true })} />
      <PrivacyTopics heading={t('privacy.unlinked')} topics={listCategories({ isLinked: false })} />
      <PrivacyTopics heading={t('privacy.local')} topics={['qrCodes', 'photos', 'routes']} />
      <SectionHeading>{t('privacy.control')}</SectionHeading>
      <Typography>{t('privacy.controlMessage')}</Typography>
    </>
  );
}

const styles = StyleSheet.create({ topic: { gap: gap.xs, paddingVertical: gap.md } });
