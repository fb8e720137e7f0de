#devices,
#phone {
  display: flex;
  flex: 1;
  min-width: 0;
}

#watch {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 20px;
  z-index: 0;
  width: 280px;
  background: #272f3d;
  color: #fff;
  font: 14px system-ui;
}

/* A large round Wear OS screen, in density-independent pixels. */
#watch-screen {
  display: flex;
  width: 227px;
  height: 227px;
  overflow: hidden;
  border-radius: 50%;
  box-shadow:
    0 0 0 7px #000,
    0 0 0 10px #5b6678;
  background: #000;
}

#watch label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
}
