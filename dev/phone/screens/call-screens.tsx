/** The system's call UI: the ring, and the call in progress on a locked phone. */
import { formatTimer } from '@call-link/core/call/format-timer.ts';
import type { LucideIcon } from 'lucide-react-native';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  answerCall,
  hangUpCall,
  systemCalls,
  type DisplayedCall,
} from '../stand-ins/system-calls.ts';
import { playRingtone } from '../system/ringtone.ts';
import { switches } from '../system/switches.ts';
import { LiveActivityList } from './live-activity-list.tsx';
import { useNow } from './use-now.ts';
import './call-screens.css';

const LEADING_SAFETY_CODE = /^\p{Extended_Pictographic}{5}(?= )/u;

function CallButton({
  icon: Icon,
  children,
  ...buttonProps
}: { icon: LucideIcon } & ComponentProps<'button'>): ReactNode {
  return (
    <button {...buttonProps}>
      <span className="call-button-circle" aria-hidden>
        <Icon size={32} />
      </span>
      {children}
    </button>
  );
}

export function IncomingCallScreen({ call }: { call: DisplayedCall }): ReactNode {
  const { isMicrophoneDenied } = useStore(switches);
  useEffect(() => playRingtone(), []);

  return (
    <section className="system-screen call-screen" aria-label="Incoming call">
      <div className="screen-heading">
        <p className="call-status">Call Link Audio</p>
        <h1 className="call-label">{call.label}</h1>
      </div>
      {isMicrophoneDenied && <p className="screen-footer">Allow the microphone to answer.</p>}
      <div className="call-buttons">
        <CallButton icon={Phone} className="end-call" onClick={() => hangUpCall(call.id)}>
          Decline
        </CallButton>
        <CallButton
          icon={Phone}
          className="accept-call"
          disabled={isMicrophoneDenied}
          onClick={() => answerCall(call.id)}
        >
          Accept
        </CallButton>
      </div>
    </section>
  );
}

export function InCallScreen({ call }: { call: DisplayedCall }): ReactNode {
  const { id, label, connectedAt, isMuted, isSpeakerOn } = call;
  const now = useNow();
  const safetyCode = LEADING_SAFETY_CODE.exec(label)?.[0] ?? '';

  return (
    <section className="system-screen call-screen" aria-label="Call in progress">
      <div className="screen-heading">
        <p className="call-status">
          Call Link Audio · {connectedAt === null ? 'connecting…' : formatTimer(now - connectedAt)}
        </p>
        <h1 className="call-label">
          {safetyCode && <span data-testid="safety-code">{safetyCode}</span>}
          {label.slice(safetyCode.length)}
        </h1>
      </div>
      <div className="card-stack">
        <LiveActivityList />
      </div>
      <div className="call-buttons">
        <CallButton
          icon={Volume2}
          aria-pressed={isSpeakerOn}
          onClick={() => void systemCalls.setSpeakerOn(!isSpeakerOn)}
        >
          Speaker
        </CallButton>
        <CallButton icon={Phone} className="end-call" onClick={() => hangUpCall(id)}>
          Hang up
        </CallButton>
        <CallButton
          icon={MicOff}
          aria-pressed={isMuted}
          onClick={() => void systemCalls.setMuted(id, !isMuted)}
        >
          Mute
        </CallButton>
      </div>
    </section>
  );
}
