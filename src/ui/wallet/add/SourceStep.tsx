import CameraIcon from 'lucide-react-native/icons/camera';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Refusal } from '@/core/wallet/payloads';
import type { Scheme } from '@/core/wallet/qrCode';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card, CardList } from '@/ui/components/Card';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Page } from '@/ui/components/Page';
import { Typography } from '@/ui/components/Typography';
import type { Action } from '@/ui/interaction/useAction';
import { gap, usePalette } from '@/ui/theme';

import { PickPictureButton } from './PickPictureButton';

export type ImportProblem = Refusal | 'noCode' | 'unreadableFile' | 'cameraFailed';

function ProblemCard({ problem }: { problem: ImportProblem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible role="alert" style={{ backgroundColor: usePalette().cautionGround }}>
      <Inline>
        <Glyph icon={TriangleAlert} color="caution" />
        <Typography variant="heading" color="caution">
          {t(`walletImport.problems.${problem}.title`)}
        </Typography>
      </Inline>
      <Typography color="caution">{t(`walletImport.problems.${problem}.message`)}</Typography>
    </Card>
  );
}

interface SourceStepProps {
  title: string;
  scheme: Scheme;
  /** Why the last picture gave no code. */
  problem?: ImportProblem;
  pickPicture: Action<[]>;
  onOpenCamera(): void;
}

export function SourceStep(props: SourceStepProps): ReactElement {
  const { title, scheme, problem, pickPicture, onOpenCamera } = props;
  const { t } = useTranslation();
  const instructions = [
    t(`walletImport.findCode.${scheme}`),
    t('walletImport.savePicture'),
    t('walletImport.addPicture'),
  ];
  const footer = (
    <>
      <ActionButton
        variant="secondary"
        icon={CameraIcon}
        label={t('walletImport.openCamera')}
        onPress={onOpenCamera}
      />
      <PickPictureButton action={pickPicture} />
    </>
  );
  return (
    <Page kind="modal" title={title} footer={footer}>
      {problem && <ProblemCard problem={problem} />}
      <CardList>
        {instructions.map((instruction, index) => (
          <Inline key={instruction} style={styles.instruction}>
            <Typography variant="figure" color="link" style={styles.number}>
              {index + 1}
            </Typography>
            <Typography>{instruction}</Typography>
          </Inline>
        ))}
      </CardList>
    </Page>
  );
}

const styles = StyleSheet.create({
  instruction: { alignItems: 'baseline', paddingVertical: gap.md, columnGap: gap.lg },
  number: { flexShrink: 0 },
});
