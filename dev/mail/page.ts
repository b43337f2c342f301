export const INBOX_PAGE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Holdline mail inbox</title>
  <style>
    body { max-width: 720px; margin: 0 auto; padding: 20px; background: #070b11; color: #f8fafc;
      font: 15px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
    article { margin: 12px 0; padding: 16px 20px; border-radius: 20px; background: #111928; }
    h1 { margin-bottom: 0; font-size: 24px; }
    h2 { margin: 0; font-size: 16px; }
    small, header p { color: #94a3b8; }
    article p { margin-bottom: 0; white-space: pre-wrap; }
    main:empty::after { content: 'Nothing yet. Ask the app for a one-time code, and it shows here.'; }
  </style>
  <header>
    <h1>Mail inbox</h1>
    <p>What Holdline has sent, newest first. None of it leaves this computer.</p>
  </header>
  <main></main>
  <script>
    const element = (tag, ...children) => {
      const node = document.createElement(tag);
      node.append(...children);
      return node;
    };
    const card = ({ to, subject, text, receivedAt }) =>
      element(
        'article',
        element('h2', subject),
        element('small', to + ' · ' + new Date(receivedAt).toLocaleTimeString()),
        element('p', text.trim()),
      );
    let shown;
    async function refresh() {
      const json = await (await fetch('/messages')).text();
      // Redrawing would drop the selection of someone who is copying a code.
      if (json !== shown) document.querySelector('main').replaceChildren(...JSON.parse(json).map(card));
      shown = json;
    }
    refresh();
    setInterval(refresh, 1000);
  </script>
</html>`;
