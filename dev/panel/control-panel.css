.control-panel section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #ffffff;
}

.control-panel :is(h2, strong, button) {
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-weight: normal;
}

.control-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  white-space: nowrap;
}

.control-panel input {
  max-width: 220px;
  accent-color: #00704f;
}

.control-panel :is(select, button) {
  padding: 5px 10px;
  border-radius: 8px;
  background: #e7ede9;
}

.control-panel p {
  color: #526259;
}

.control-panel .actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.control-panel .notification {
  display: grid;
  gap: 4px;
  padding: 10px 12px;
  border: 1px solid #d5ded8;
  border-radius: 12px;
}
