.share-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: end;
  background: #0007;
}

.share-sheet {
  display: grid;
  gap: 8px;
  padding: 20px 16px calc(var(--inset-bottom) + 8px);
  border-radius: 24px 24px 0 0;
  background: var(--page);
}

.share-sheet > p {
  margin: 0 4px 10px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.share-sheet > :is(a, button) {
  padding: 14px;
  border-radius: 12px;
  background: var(--surface);
  color: var(--accent);
  font-size: 17px;
  text-align: center;
  text-decoration: none;
}
