.notification-banners {
  position: absolute;
  inset: calc(var(--inset-top) + 6px) 8px auto;
  display: grid;
  gap: 6px;
}

.notification-banner {
  display: grid;
  grid-template-columns: 1fr 44px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 10px 30px #00000030;
  animation: notification-enter 250ms ease-out;
}

.notification-content {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 13px 0 13px 14px;
  font-size: 14px;
  text-align: left;
  overflow-wrap: anywhere;
}

.notification-content strong {
  display: block;
}

@keyframes notification-enter {
  from {
    opacity: 0;
    transform: translateY(-100%);
  }
}
