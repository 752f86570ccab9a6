.card, .stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
.card { padding: clamp(16px, 3vw, 24px); border-radius: 20px; background: var(--surface); box-shadow: 0 2px 12px #0f172a0f; }
.caption { color: var(--muted-text); font-size: 0.875rem; }
.preserve-lines { white-space: pre-wrap; }
.empty { padding: 40px 16px; color: var(--muted-text); text-align: center; }
.empty strong { display: block; color: var(--text); font-size: 1.0625rem; }
.pill {
  flex: none; padding: 2px 10px; border-radius: 999px; background: var(--muted-surface); color: var(--muted-text);
  font-size: 0.8125rem; font-weight: 600; white-space: nowrap;
}
.pill::first-letter { text-transform: uppercase; }
.pill.open, .pill.queued { background: var(--warning-tint); color: var(--warning); }
.pill.answered, .pill.sent, .notice { background: var(--success-tint); color: var(--success); }
.pill.failed, .notice.error { background: var(--danger-tint); color: var(--danger); }
.notice { padding: 12px 16px; border-radius: 14px; font-weight: 600; }
.list { padding: 0; list-style: none; }
.list li { position: relative; display: flex; align-items: center; justify-content: space-between; gap: 16px; padding: 12px 0; border-top: 1px solid var(--border); }
.list a { color: inherit; font-weight: 600; text-decoration: none; }
.list a::after { content: ''; position: absolute; inset: 0; }
.list a:hover { color: var(--primary); }
.message { padding: 16px; border-radius: 14px; background: var(--muted-surface); }
.message.reply { margin-left: clamp(16px, 6vw, 64px); background: var(--primary-tint); }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(240px, 100%), 1fr)); align-items: start; gap: 16px; }
.count { font-size: 1.375rem; font-weight: 700; font-variant-numeric: tabular-nums; }
.count-list { display: grid; gap: 6px; margin-top: 8px; }
summary { padding: 12px 0; color: var(--primary); font-weight: 600; cursor: pointer; }
pre { padding: 16px; border-radius: 14px; background: var(--muted-surface); font-size: 0.8125rem; white-space: pre-wrap; }
label { display: block; margin-bottom: 6px; font-size: 0.875rem; font-weight: 600; }
input, select, textarea {
  display: block; width: 100%; min-height: 48px; padding: 10px 14px; border: 1px solid var(--muted-text); border-radius: 14px;
  background: var(--surface); color: inherit; font: inherit;
}
input, select { height: 48px; }
textarea { resize: vertical; }
[aria-invalid] { border: 2px solid var(--danger); }
.field-error { margin-top: 6px; color: var(--danger); font-size: 0.875rem; font-weight: 600; }
button, .button {
  display: inline-flex; align-items: center; justify-content: center; min-height: 48px; padding: 0 20px; border: 0; border-radius: 16px;
  background: var(--button); color: var(--on-button); font: inherit; font-weight: 600; text-decoration: none; white-space: nowrap; cursor: pointer;
}
button:hover, .button:hover { filter: brightness(0.92); }
button:active, .button:active { filter: brightness(0.84); }
.secondary { background: var(--muted-surface); color: var(--text); }
.capitalize { text-transform: capitalize; }
.stretch { align-items: stretch; }
.summary { padding: 16px; border: 1px solid var(--border); border-radius: 14px; }

@media (width < 480px) {
  .list li { flex-direction: column; align-items: start; gap: 8px; }
}
