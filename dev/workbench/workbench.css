.workbench,
.workbench > main {
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
}
.workbench.wide {
  justify-content: center;
  gap: 20px;
  background: #59616b;
}
.workbench.wide > main {
  flex: 0 0 390px;
  overflow: hidden;
}
.workbench > aside {
  flex: 0 1 320px;
  min-width: 0;
  overflow-y: auto;
  font:
    14px/1.4 system-ui,
    sans-serif;
  color: #15202b;
}
.workbench > aside section {
  margin: 12px 0;
  padding: 12px;
  border-radius: 12px;
  background: #fff;
}
.workbench > aside h2 {
  margin: 0 0 8px;
  font-size: 15px;
}
.workbench > aside p,
.workbench > aside pre {
  margin: 8px 0 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.workbench > aside label {
  display: block;
}
.workbench > aside button {
  margin: 4px 4px 0 0;
}
