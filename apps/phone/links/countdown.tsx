import type { ReactNode } from 'react';
import { AppText, type AppTextProps } from '../ui/app-text.tsx';
import { formatCountdown } from '../ui/format-time.ts';
import { useServices } from '../ui/services-context.ts';
import { useTickingValue } from '../ui/use-ticking-value.ts';

interface CountdownProps extends AppTextProps {
  /** On the server's clock. */
  expiresAt: number;
}

/** The time that a link has left. It is a component of its own, so that a tick renders nothing else. */
export function Countdown({ expiresAt, ...textProps }: CountdownProps): ReactNode {
  const { clock } = useServices();
  const text = useTickingValue(() => formatCountdown(expiresAt - clock.getServerTime()));
  return (
    <AppText testID="countdown" isTabular {...textProps}>
      {text}
    </AppText>
  );
}
