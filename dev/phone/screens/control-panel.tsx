import { useEffect, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { config } from '../config.ts';
import { settingsRequests } from '../stand-ins/permissions.ts';
import { pushConnection } from '../system/push-connection.ts';
import { switches, type SwitchName } from '../system/switches.ts';
import './control-panel.css';

function Switch({ name, label }: { name: SwitchName; label: string }): ReactNode {
  const isOn = useStore(switches, (state) => state[name]);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={({ target }) => switches.setState({ [name]: target.checked })}
      />
    </label>
  );
}

export function ControlPanel(): ReactNode {
  const { isAndroid } = useStore(switches);
  const { isConnected } = useStore(pushConnection);
  const permissionGroup = useRef<HTMLFieldSetElement>(null);
  useEffect(() => settingsRequests.addListener(() => permissionGroup.current?.focus()), []);

  return (
    <aside className="control-panel" aria-label="Dev phone switches">
      <header>
        <strong>Dev phone “{config.phoneName}”</strong>
        <span data-testid="push-status" data-connected={isConnected}>
          {isConnected ? 'Receiving pushes' : 'No push service'}
        </span>
      </header>
      <fieldset>
        <legend>System</legend>
        <Switch name="isLocked" label="Locked" />
        <Switch name="isAppKilled" label="App killed" />
        <Switch name="isFocusOn" label="Focus" />
        <Switch name="isAndroid" label="Android" />
      </fieldset>
      <fieldset>
        <legend>Network</legend>
        <Switch name="isOffline" label="Offline" />
        <Switch name="isPushTokenRefused" label="Push token refused" />
        <Switch name="isBluetoothOff" label="Bluetooth off" />
        <Switch name="isOutOfRange" label="Out of range" />
      </fieldset>
      <fieldset ref={permissionGroup} tabIndex={-1}>
        <legend>App access</legend>
        <Switch name="isMicrophoneDenied" label="Microphone denied" />
        <Switch name="isNotificationsDenied" label="Notifications denied" />
        {isAndroid ? (
          <Switch name="isFullScreenCallsDenied" label="Full-screen calls denied" />
        ) : (
          <Switch name="isLiveActivitiesDenied" label="Live Activities denied" />
        )}
        <Switch name="isNearbyDenied" label="Nearby devices denied" />
        <Switch name="isPhotosDenied" label="Photos denied" />
      </fieldset>
    </aside>
  );
}
