import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { detectScheme, findRefusal, selectPayloads } from '@/core/wallet/payloads';
import type { CodeContent, Scheme } from '@/core/wallet/qrCode';
import { usePorts } from '@/hooks/useServices';
import { readImageFile } from '@/services/wallet/reader/readImageFile';
import { useAction } from '@/ui/interaction/useAction';

import { CameraStep } from './CameraStep';
import { ReadingStep } from './ReadingStep';
import { ReviewStep } from './ReviewStep';
import { SavedStep } from './SavedStep';
import { SourceStep, type ImportProblem } from './SourceStep';
import { useChooseCode } from './useChooseCode';

type Step =
  | { name: 'source'; problem?: ImportProblem }
  | { name: 'camera' }
  | { name: 'reading'; progress: number }
  | { name: 'review' | 'saved'; code: CodeContent };

/** Adds or replaces the code of `scheme`. Nothing is stored before Save on the review step. */
export function AddCodePage({ scheme }: { scheme: Scheme }): ReactElement {
  const { t } = useTranslation();
  const { imageFiles } = usePorts();
  const chooseCode = useChooseCode(scheme);
  const [step, setStep] = useState<Step>({ name: 'source' });
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function returnToSource(problem?: ImportProblem): void {
    abortController.current?.abort();
    setStep({ name: 'source', problem });
  }

  async function readPicture(uri: string): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setStep({ name: 'reading', progress: 0 });
    const payloads = await readImageFile(imageFiles, uri, {
      signal,
      onProgress: (progress) => setStep({ name: 'reading', progress }),
      // Another code on the same card must not end the search for this slot's.
      isExpected: (payload) => detectScheme(payload) === scheme || findRefusal(payload) !== null,
    }).catch(() => null);
    if (signal.aborted) return;
    if (!payloads) return returnToSource('unreadableFile');

    const selection = selectPayloads(payloads, scheme);
    if (!selection.ok) return returnToSource(selection.problem);
    returnToSource();
    const code = await chooseCode(selection.payloads);
    if (code) setStep({ name: 'review', code });
  }

  const pickPicture = useAction(
    async () => {
      const uri = await imageFiles.pickFromLibrary();
      if (uri !== null) void readPicture(uri);
    },
    () => returnToSource('unreadableFile'),
  );

  const title = t('walletImport.title', { scheme: t(`wallet.schemes.${scheme}`) });
  switch (step.name) {
    case 'source':
      return (
        <SourceStep
          title={title}
          scheme={scheme}
          problem={step.problem}
          pickPicture={pickPicture}
          onOpenCamera={() => setStep({ name: 'camera' })}
        />
      );
    case 'camera':
      return (
        <CameraStep
          title={title}
          pickPicture={pickPicture}
          onPhoto={readPicture}
          onFailure={() => returnToSource('cameraFailed')}
        />
      );
    case 'reading':
      return <ReadingStep title={title} progress={step.progress} onCancel={returnToSource} />;
    case 'review':
      return <ReviewStep code={step.code} onSaved={() => setStep({ ...step, name: 'saved' })} />;
    case 'saved':
      return <SavedStep code={step.code} />;
  }
}
