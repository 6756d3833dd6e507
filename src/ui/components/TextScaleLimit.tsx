import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { LookContext, useLook } from '@/ui/theme';

/** Every row is designed to fit this width at ordinary text. */
const BASE_WIDTH = 330;

interface TextScaleLimitProps {
  /** By default, the largest scale at which a full row still fits this screen's width. */
  maxScale?: number;
}

/** Limits large text in a bar or a pinned area, which would otherwise crowd out the content. */
export function TextScaleLimit({
  maxScale,
  children,
}: PropsWithChildren<TextScaleLimitProps>): ReactElement {
  const { scheme, textScale: fullScale } = useLook();
  const { width } = useWindowDimensions();
  const textScale = Math.min(fullScale, maxScale ?? Math.max(1, width / BASE_WIDTH));
  const look = useMemo(() => ({ scheme, textScale }), [scheme, textScale]);
  return <LookContext value={look}>{children}</LookContext>;
}
