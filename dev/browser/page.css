body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #12151e;
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

/* As on a phone, a field grows with its text and nothing has a scroll bar. */
#phone textarea {
  field-sizing: content;
}
#phone input {
  text-overflow: ellipsis;
}
#phone * {
  scrollbar-width: none;
}

#panel {
  display: none;
}

@media (min-width: 760px) {
  body {
    background: #08090e;
  }
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 48px);
    border-radius: 28px;
    box-shadow: 0 0 0 8px #2d3748;
  }
  #panel {
    display: grid;
    gap: 16px;
    width: 260px;
    max-height: 100dvh;
    overflow-y: auto;
    color: #edf2f7;
    color-scheme: dark;
    font: 13px/1.5 Inter-Regular, sans-serif;
  }
  #panel fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }
  #panel legend {
    margin-bottom: 6px;
    padding: 0;
    color: #a0aec0;
    font-family: Inter-SemiBold, sans-serif;
  }
  #panel label {
    width: 100%;
    min-height: 24px;
  }
  #panel button {
    padding: 6px 10px;
    border: 0;
    border-radius: 8px;
    background: #252d3d;
    font: inherit;
    cursor: pointer;
  }
}
