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
