html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  min-width: 0;
  margin: 0;
}

.stage {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  overflow: auto;
  background: #282e3c;
  color: #f3f5fa;
  font: 13px system-ui, sans-serif;
}

.stage section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 390px;
}

.stage iframe {
  height: min(844px, 100vh - 96px);
  border: 0;
  border-radius: 24px;
}

.stage label {
  display: inline-block;
  margin-right: 12px;
}
