.toast-message {
  position: absolute;
  bottom: calc(var(--inset-bottom) + 88px);
  align-self: center;
  max-width: 76%;
  padding: 10px 18px;
  border-radius: 20px;
  background: #303038f2;
  box-shadow: 0 6px 20px #00000030;
  color: white;
  font-size: 14px;
  text-align: center;
  overflow-wrap: anywhere;
  pointer-events: none;
}
