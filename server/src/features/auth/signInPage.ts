import { hash } from 'node:crypto';
import { SIGN_IN_MINUTES } from './sessions.ts';

const STYLE = `
:root { color-scheme: light dark; --violet: #7c57ff; }
:root { --page: #f3f3f3; --card: #fff; --text: #1a1a1a; --quiet: #5e5e5e; --link: #5b35dd; }
@media (prefers-color-scheme: dark) {
  :root { --page: #181818; --card: #252525; --text: #fff; --quiet: #b0b0b0; --link: #b7a2ff; }
}
* { box-sizing: border-box; }
body { display: grid; place-items: center; min-height: 100dvh; margin: 0; padding: 20px;
  background: var(--page); color: var(--text); font: 16px/1.5 Inter, system-ui, sans-serif; }
main { width: 100%; max-width: 400px; padding: 32px 24px 16px; border-radius: 20px;
  background: var(--card); text-align: center; }
svg { fill: var(--violet); }
h1 { margin: 8px 0; font-size: 24px; line-height: 1.25; text-wrap: balance; }
p { margin: 0 0 24px; color: var(--quiet); }
a { display: block; margin-bottom: 12px; padding: 12px 16px; border: 2px solid var(--violet);
  border-radius: 8px; color: var(--link); font-weight: 600; text-decoration: none; }
a:active { opacity: 0.8; }
@media (pointer: coarse) { #app { background: var(--violet); color: #fff; } }
@media not (pointer: coarse) { #browser { background: var(--violet); color: #fff; } }
small { display: block; margin: 20px 0 16px; color: var(--quiet); font-size: 14px; }
`;

// The token is in the fragment, which browsers never send, so only this script can pass it on.
const SCRIPT = `
function showLinks() {
  const token = /^#([\\w-]+)/.exec(location.hash)?.[1];
  document.getElementById('app').href = 'replycoach://signin#' + token;
  document.getElementById('browser').href = '/app/#signin=' + token;
  document.getElementById('links').hidden = !token;
  document.getElementById('incomplete').hidden = Boolean(token);
}
addEventListener('hashchange', showLinks);
showLinks();
`;

/** Where the mailed link leads. Opening it changes nothing, because mail scanners open links too. */
export const SIGN_IN_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Sign in to Reply Coach</title>
<style>${STYLE}</style>
<main>
  <svg width="72" height="72" viewBox="0 0 100 100" aria-hidden="true">
    <circle cx="50" cy="50" r="50"/>
    <path fill="#fff" opacity=".4" d="M25 28h27a14 14 0 0 1 0 28H39a14 14 0 0 1-14-14z"/>
    <path fill="#fff" d="M48 41h12a16 16 0 0 1 16 16v16H48a16 16 0 0 1 0-32z"/>
    <path d="M54.5 66L46 57.7a5.6 5.6 0 1 1 8.5-7.2 5.6 5.6 0 1 1 8.5 7.2z"/>
  </svg>
  <h1>Sign in to Reply Coach</h1>
  <div id="links" hidden>
    <p>Carry on where you asked to sign in.</p>
    <a id="app">Open the app</a>
    <a id="browser">Continue in this browser</a>
  </div>
  <p id="incomplete">This link is incomplete. Type the code from the e-mail into the app instead.</p>
  <small>Is the app on another device? Type the code from the e-mail into it.
    The code and the link last ${SIGN_IN_MINUTES} minutes.</small>
</main>
<script>${SCRIPT}</script>
</html>`;

const allow = (source: string): string => `'sha256-${hash('sha256', source, 'base64')}'`;

export const SIGN_IN_PAGE_POLICY = [
  "default-src 'none'",
  `style-src ${allow(STYLE)}`,
  `script-src ${allow(SCRIPT)}`,
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');
