{# Inline, because browsers check an external <use> against default-src. #}
<svg hidden>
  <symbol id="icon-back" viewBox="0 0 24 24"><path d="m15 5-7 7 7 7"/></symbol>
  <symbol id="icon-forward" viewBox="0 0 24 24"><path d="m9 5 7 7-7 7"/></symbol>
  <symbol id="icon-download" viewBox="0 0 24 24"><path d="M12 3v12m-4.5-4.5L12 15l4.5-4.5M4 15v3a3 3 0 0 0 3 3h10a3 3 0 0 0 3-3v-3"/></symbol>
  <symbol id="icon-external" viewBox="0 0 24 24"><path d="M14 4h6v6m0-6-9 9m7 1v3a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3V9a3 3 0 0 1 3-3h3"/></symbol>
  <symbol id="icon-folder" viewBox="0 0 24 24"><path fill="currentColor" d="M3 7a2 2 0 0 1 2-2h4l2 2h8a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2z"/></symbol>
  <symbol id="icon-file" viewBox="0 0 24 24"><path d="M13 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9zm0 0v6h6M9 13h6m-6 4h6"/></symbol>
  <symbol id="icon-table" viewBox="0 0 24 24"><rect x="3.5" y="4" width="17" height="16" rx="2.5"/><path d="M3.5 9.5h17m-17 5h17M10 4v16"/></symbol>
  <symbol id="icon-image" viewBox="0 0 24 24"><rect x="3" y="4" width="18" height="16" rx="3"/><circle cx="15.5" cy="9" r="1.5"/><path d="m3 16 5-5 9 9m-3-3 3-3 4 4"/></symbol>
  <symbol id="icon-link" viewBox="0 0 24 24"><path d="M10 7H7a5 5 0 0 0 0 10h3m4-10h3a5 5 0 0 1 0 10h-3m-6-5h8"/></symbol>
  <symbol id="icon-sparkles" viewBox="0 0 24 24"><path d="m10 6 2 5.5 5.5 2-5.5 2-2 5.5-2-5.5-5.5-2 5.5-2zm8.5-3v5M16 5.5h5"/></symbol>
  <symbol id="icon-clock" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="M12 7v5.5h4"/></symbol>
  <symbol id="icon-lock" viewBox="0 0 24 24"><rect x="5" y="10" width="14" height="11" rx="2.5"/><path d="M8 10V7a4 4 0 0 1 8 0v3"/></symbol>
  <symbol id="icon-key" viewBox="0 0 24 24"><circle cx="15.5" cy="8.5" r="5"/><path d="m12 12-8.5 8.5M5 19l2 2m1-5 2 2"/></symbol>
  <symbol id="icon-passkey" viewBox="0 0 24 24"><path d="M6 5a9.5 9.5 0 0 1 12 0M4 14v-1a8 6.5 0 0 1 16 0v1M7 18.5c.7-1.5 1-3 1-5a4 3.5 0 0 1 8 0c0 2.5-.3 5-1.3 7M12 13.5c0 3-.5 5.5-1.7 7.5"/></symbol>
  <symbol id="icon-shield" viewBox="0 0 24 24"><path d="M12 3c2.5 1.7 5 2.5 8 2.7 0 7.8-2.5 12.5-8 15.3C6.5 18.2 4 13.5 4 5.7 7 5.5 9.5 4.7 12 3z"/><path d="m9 12 2.2 2.2L15.2 9.5"/></symbol>
  <symbol id="icon-mail" viewBox="0 0 24 24"><rect x="3" y="5" width="18" height="14" rx="2.5"/><path d="m6.5 9 5.5 4 5.5-4"/></symbol>
  <symbol id="icon-phone" viewBox="0 0 24 24"><rect x="6.5" y="2.5" width="11" height="19" rx="2.5"/><path d="M10.5 18.5h3"/></symbol>
  <symbol id="icon-browser" viewBox="0 0 24 24"><rect x="3" y="4" width="18" height="13" rx="2.5"/><path d="M8 21h8m-4-4v4"/></symbol>
  <symbol id="icon-sign-out" viewBox="0 0 24 24"><path d="M14 8V6.5A2.5 2.5 0 0 0 11.5 4h-6A2.5 2.5 0 0 0 3 6.5v11A2.5 2.5 0 0 0 5.5 20h6a2.5 2.5 0 0 0 2.5-2.5V16m-5-4h12m-3.5-3.5L21 12l-3.5 3.5"/></symbol>
  <symbol id="icon-add" viewBox="0 0 24 24"><path d="M12 5v14m-7-7h14"/></symbol>
  <symbol id="icon-success" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="m8 12.5 2.8 2.8L16 9"/></symbol>
  <symbol id="icon-warning" viewBox="0 0 24 24"><path d="M10.3 4.5a2 2 0 0 1 3.4 0l7.5 12.5a2 2 0 0 1-1.7 3h-15a2 2 0 0 1-1.7-3zM12 9v4.5m0 3v.1"/></symbol>
  <symbol id="icon-info" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="M12 11v5.5m0-9v.1"/></symbol>
  <symbol id="icon-eye" viewBox="0 0 24 24"><path d="M2.5 12C5 7.5 8 5.5 12 5.5s7 2 9.5 6.5c-2.5 4.5-5.5 6.5-9.5 6.5s-7-2-9.5-6.5z"/><circle cx="12" cy="12" r="3"/></symbol>
  <symbol id="icon-person" viewBox="0 0 24 24"><circle cx="12" cy="7.5" r="4"/><path d="M4.5 20.5c.5-4 3.5-6 7.5-6s7 2 7.5 6z"/></symbol>
</svg>
