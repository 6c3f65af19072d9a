.system-prompt {
  position: fixed;
  top: 24px;
  left: 50%;
  display: grid;
  justify-items: center;
  gap: 10px;
  width: 280px;
  padding: 16px;
  border-radius: 16px;
  background: #2b2f2d;
  color: #ffffff;
  font-size: 15px;
  transform: translateX(-50%);
}

.system-prompt button {
  margin: 0 3px;
  padding: 8px 12px;
  border-radius: 8px;
  background: #4a514d;
}

/* Over the phone, which the control panel moves off center. */
@media (min-width: 820px) {
  .system-prompt {
    top: max(64px, 50% - 360px);
    left: calc(50% - 186px);
  }
}
