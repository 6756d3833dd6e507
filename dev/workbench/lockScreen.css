.lock-screen {
  display: grid;
  gap: 8px;
  padding: 12px;
  border-radius: 16px;
  background: linear-gradient(#1d3557, #0c1117);
  color: #f3f1ea;
}
.lock-screen time {
  font-size: 44px;
  text-align: center;
}
.workbench > aside .lock-screen button {
  display: grid;
  margin: 0;
  padding: 10px 12px;
  border: 0;
  border-radius: 14px;
  background: #e9e6de;
  color: #15202b;
  font: inherit;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}
.workbench > aside .lock-screen button.activity {
  background: #232e3b;
  color: #f3f1ea;
}
.lock-screen small {
  color: #a3afbc;
}
.lock-screen .times {
  display: flex;
  justify-content: space-between;
  font-size: 26px;
  font-variant-numeric: tabular-nums;
}
.lock-screen [role='timer'] {
  color: #ffc933;
}
