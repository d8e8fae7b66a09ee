import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { shareStore, sharing } from '../stand-ins/sharing.ts';
import './share-sheet.css';

const URL_PATTERN = /https?:\/\/\S+/;

export function ShareSheet(): ReactNode {
  const { request } = useStore(shareStore);
  if (!request) return null;
  const { text, close } = request;
  const url = URL_PATTERN.exec(text)?.[0];

  return (
    <div className="share-backdrop">
      <div className="share-sheet" role="dialog" aria-label="Share sheet">
        <p>{text}</p>
        {url && (
          <a href={url} target="_blank" rel="noreferrer" onClick={close}>
            Open in a new tab
          </a>
        )}
        <button onClick={() => void sharing.copyText(text).then(close)}>Copy text</button>
        <button onClick={close} autoFocus>
          Close
        </button>
      </div>
    </div>
  );
}
