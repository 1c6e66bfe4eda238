const STYLE = `
  body { max-width: 24rem; margin: 0 auto; padding: 2rem 1rem; font: 1.125rem/1.5 sans-serif;
    text-align: center; word-break: keep-all; background: #fff; color: #000 }
  h1 { margin: 0; font-size: 1.5rem }
  strong { display: block; margin: 1.5rem 0; font-size: 2rem }
  button { width: 100%; min-height: 3.25rem; margin-top: 0.75rem; border: 2px solid #000;
    border-radius: 12px; font: inherit; font-weight: bold; background: #fff; color: #000 }
  button[value="success"] { background: #000; color: #fff }`;

/** Both languages at once: the page knows nothing of the app's setting. */
const page = (title: string, body: string): string => `<!doctype html>
<html lang="ko">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<h1>${title}</h1>
${body}
</html>`;

export const testPage = ({ total }: { total: number }): string =>
  page(
    "테스트 결제 · Test payment",
    `<p>카드 정보를 받지 않으며 돈이 나가지 않습니다.</p>
<p lang="en">No card is asked for and no money moves.</p>
<strong>₩${total.toLocaleString("ko-KR")}</strong>
<form>
<button name="result" value="success">결제 · Pay</button>
<button name="result" value="cancel">취소 · Cancel</button>
</form>`,
  );

export const RETURN_PAGE = page(
  "결제 확인 · Checking payment",
  `<p>앱의 주문 화면에서 결과를 확인하세요.</p>
<p lang="en">The order screen in the app shows the result.</p>`,
);
