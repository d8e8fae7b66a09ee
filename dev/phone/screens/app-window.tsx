import { useCallback, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import './app-window.css';

interface AppWindowProps {
  isCovered: boolean;
  children: ReactNode;
}

/**
 * Hosts the app's screens. While covered, they keep their React state but leave the document, so
 * that neither a screen reader nor a script finds them.
 */
export function AppWindow({ isCovered, children }: AppWindowProps): ReactNode {
  const [container] = useState(() => document.createElement('div'));
  const attachContainer = useCallback(
    (parent: HTMLElement | null) => parent?.append(container),
    [container],
  );

  // An app that a push has started has no screens until it is first opened.
  const [hasBeenOpened, setHasBeenOpened] = useState(false);
  if (!isCovered && !hasBeenOpened) setHasBeenOpened(true);

  return (
    <>
      {!isCovered && <div className="app-window" data-testid="app-window" ref={attachContainer} />}
      {hasBeenOpened && createPortal(children, container)}
    </>
  );
}
