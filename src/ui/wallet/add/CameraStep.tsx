import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePorts } from '@/hooks/useServices';
import type { CameraShutter } from '@/services/wallet/ports';
import { ActionButton } from '@/ui/components/ActionButton';
import { BlankSlate, Spinner } from '@/ui/components/BlankSlate';
import { Page } from '@/ui/components/Page';
import { Typography } from '@/ui/components/Typography';
import { useAction, type Action } from '@/ui/interaction/useAction';
import { corner, gap, usePalette } from '@/ui/theme';

import { PickPictureButton } from './PickPictureButton';
import { useCameraPermission } from './useCameraPermission';

interface CameraStepProps {
  title: string;
  pickPicture: Action<[]>;
  onPhoto(uri: string): void;
  onFailure(): void;
}

function Viewfinder({ title, onPhoto, onFailure }: CameraStepProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { camera, imageFiles } = usePorts();
  const shutter = useRef<CameraShutter>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const takePhoto = useAction(async () => {
    if (!shutter.current) return;
    const uri = await shutter.current.takePhoto();
    // The ref is cleared if the page closed while the photo was being taken.
    if (shutter.current) onPhoto(uri);
    else imageFiles.deleteCopy(uri);
  }, onFailure);

  const footer = (
    <>
      <Typography align="center" maxScale={1.3}>
        {t('walletImport.camera.hint')}
      </Typography>
      <ActionButton
        icon={CameraIcon}
        label={t('walletImport.camera.shutter')}
        onPress={takePhoto.run}
        disabled={!isReady || takePhoto.isBusy}
      />
    </>
  );
  return (
    <Page kind="modal" title={title} scrolls={false} footer={footer}>
      <View style={styles.preview}>
        <camera.Preview
          ref={shutter}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onFailure={onFailure}
        />
        <View style={[styles.frame, { borderColor: palette.accent }]} />
        <ActionButton
          variant="pill"
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'walletImport.camera.torchOff' : 'walletImport.camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torch}
        />
      </View>
    </Page>
  );
}

/** Without the permission, a library picture stays one tap away. */
export function CameraStep(props: CameraStepProps): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = usePorts();
  const { permission, requestPermission } = useCameraPermission();
  if (permission === 'granted') return <Viewfinder {...props} />;

  const action =
    permission === 'blocked'
      ? { label: t('common.openSettings'), onPress: openSystemSettings }
      : { label: t('walletImport.camera.allow'), onPress: requestPermission };
  return (
    <Page
      kind="modal"
      title={props.title}
      footer={<PickPictureButton action={props.pickPicture} />}
    >
      {permission === null ? (
        <Spinner />
      ) : (
        <BlankSlate
          icon={CameraOff}
          title={t('walletImport.camera.permissionTitle')}
          message={t('walletImport.camera.permissionMessage')}
          action={action}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: gap.lg,
    borderRadius: corner.card,
    backgroundColor: 'black',
    overflow: 'hidden',
  },
  frame: { width: '72%', aspectRatio: 1, borderWidth: 3, borderRadius: corner.card },
  torch: { position: 'absolute', bottom: gap.md },
});
