import type { FastifyReply } from 'fastify';

const STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #f2f2f4;
    color: #18181b; font: 1.0625rem/1.45 system-ui, sans-serif; text-align: center; }
  main { box-sizing: border-box; width: min(100% - 2rem, 24rem); padding: 2rem 1.5rem 1.5rem;
    border-radius: 20px; background: #fff; box-shadow: 0 8px 24px #18181b14; }
  header { color: #0b6477; font-weight: 700; }
  h1 { margin: 0.5rem 0; font-size: 1.625rem; line-height: 1.2; }
  p { margin: 0 0 1.5rem; color: #62626b; }
  .button { display: block; box-sizing: border-box; width: 100%; margin-top: 0.75rem;
    padding: 0.875rem; border: 0; border-radius: 14px; background: #18181b; color: #fff;
    font: inherit; font-weight: 600; text-decoration: none; }
  .button:active { opacity: 0.8; }`;

/** Both arguments are inserted as HTML, so the caller validates or escapes any input in them. */
export function sendPage(reply: FastifyReply, mainHtml: string, headHtml = ''): FastifyReply {
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Swatchlight</title>
<style>${STYLE}</style>
${headHtml}
</head>
<body><main><header>Swatchlight</header>${mainHtml}</main></body>
</html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
    .header('referrer-policy', 'no-referrer')
    .send(html);
}
