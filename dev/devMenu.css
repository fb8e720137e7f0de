#dev-menu {
  position: fixed;
  top: 0;
  left: 50%;
  translate: -50%;
  z-index: 1;
  padding: 0 8px;
  border-radius: 0 0 8px 8px;
  background: #39424f;
  color: #fff;
  font: 11px/14px system-ui;
}

#dev-menu summary {
  cursor: pointer;
}

#dev-menu :is(button, label) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 260px;
  min-height: 28px;
  margin: 8px 0;
  font-size: 13px;
}
