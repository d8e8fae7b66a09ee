import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactNode } from 'react';

export function AppIcon({ size }: { size: number }): ReactNode {
  return (
    <span className="app-icon" style={{ width: size, height: size }} aria-hidden>
      <PhoneIncoming size={size / 2} />
    </span>
  );
}
