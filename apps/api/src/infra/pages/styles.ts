// The app's palette and shapes. A page is one request, so it uses the device's own typeface.
export const PAGE_STYLES = `
:root{color-scheme:light dark;--ground:#fff;--surface:#fff;--fill:#f2f0eb;--hairline:#e6e3dc;--outline:#8c887e;--ink:#171612;--on-ink:#fff;--muted:#625f56;
--info:#e7ecff;--on-info:#2140c4;--success:#ddf8ee;--on-success:#086446;--warning:#ffeddf;--on-warning:#934000;--danger:#ffe7ea;--on-danger:#b0122f}
@media screen and (prefers-color-scheme:dark){:root{--ground:#141310;--surface:#201f1a;--fill:#2c2a24;--hairline:#37352e;--outline:#858176;--ink:#f6f4ee;--on-ink:#171612;--muted:#b0aca1;
--info:#1c2550;--on-info:#aebeff;--success:#12352a;--on-success:#74e6be;--warning:#402613;--on-warning:#ffb583;--danger:#45171f;--on-danger:#ffa3b1}}
*{box-sizing:border-box;margin:0}
body{max-width:30rem;margin:auto;padding:1.25rem 1.5rem 2.5rem;background:var(--ground);color:var(--ink);font:1rem/1.45 "Plus Jakarta Sans",system-ui,sans-serif;overflow-wrap:anywhere}
body.wide{max-width:48rem}
header{margin-bottom:1rem;font-weight:700;letter-spacing:-.02em;color:var(--muted)}
main,section,form{display:grid;grid-template-columns:minmax(0,1fr);gap:.75rem}
main{gap:1.5rem}
h1{font-size:1.75rem;line-height:1.15;letter-spacing:-.03em}
h2{font-size:1.2rem;line-height:1.3;letter-spacing:-.015em}
a{color:inherit}
.muted{color:var(--muted)}
.small{font-size:.875rem}
.text{white-space:pre-wrap}
.card{padding:1rem;border:1px solid var(--hairline);border-radius:18px;background:var(--surface)}
.note{padding:.875rem 1rem;border-radius:14px;background:var(--fill)}
.note strong{display:block}
.info{background:var(--info);color:var(--on-info)}
.success{background:var(--success);color:var(--on-success)}
.warning{background:var(--warning);color:var(--on-warning)}
.danger{background:var(--danger);color:var(--on-danger)}
.button{display:flex;align-items:center;justify-content:center;width:100%;min-height:3.375rem;padding:.5rem 1rem;border:0;border-radius:14px;background:var(--ink);color:var(--on-ink);font:inherit;font-weight:700;text-align:center;text-decoration:none;cursor:pointer}
.button.secondary{background:var(--fill);color:var(--ink)}
.button:active{opacity:.7}
:focus-visible{outline:2px solid var(--ink);outline-offset:2px}
dl div{display:flex;justify-content:space-between;gap:1rem;padding:.7rem 0}
dl div+div{border-top:1px solid var(--hairline)}
dt{flex:none;max-width:50%;color:var(--muted)}
dd{font-weight:700;text-align:right}
label{display:grid;gap:.35rem;font-size:.875rem;font-weight:700}
input,textarea{width:100%;min-height:3.25rem;padding:.8rem 1rem;border:1px solid var(--outline);border-radius:14px;background:var(--surface);color:inherit;font:inherit;font-size:1rem;font-weight:400}
summary{padding:.7rem 0;font-weight:700;cursor:pointer}
`;
