/* The page around the framed preview. */
.preview {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#e8ebf0, #04071a);
  color: light-dark(#0a1026, #f1f5f9);
  font:
    15px/1.5 system-ui,
    sans-serif;
}

.preview .phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid light-dark(#0a1026, #2a3150);
  border-radius: 48px;
  background: light-dark(#fff, #0a1026);
  box-shadow: 0 24px 60px rgb(10 16 38 / 25%);
}

.preview aside {
  width: 220px;
}

.preview h1 {
  margin: 0;
  font-size: 26px;
}

.preview p {
  margin: 8px 0 20px;
  color: light-dark(#4b5563, #94a3b8);
}

.preview button {
  min-height: 44px;
  padding: 0 20px;
  border: 0;
  border-radius: 12px;
  background: #10b981;
  color: #0a1026;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.preview button:active {
  scale: 0.96;
}
