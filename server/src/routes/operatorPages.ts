// Plain HTML with no script, for the app's links and for app stores' reviewers. The policies are
// Korean; what the server itself says is in both languages.
import { OPERATOR_PAGES, type OperatorPage } from "@local-courses/core/rules/operatorPages";
import type { City } from "../config/city";
import { isDraft, type Operator } from "../config/operator";
import { markup, type Markup } from "../markup";
import type { Api } from "./routeTypes";

const TITLES: Record<OperatorPage, [korean: string, english: string]> = {
  contact: ["운영자 연락처", "Contact the operator"],
  seller: ["판매자 정보", "Seller details"],
  privacyNotice: ["개인정보 처리방침", "Privacy notice"],
  terms: ["이용약관", "Terms"],
  refundPolicy: ["취소·환불 안내", "Refund policy"],
  accountDeletion: ["계정 삭제 안내", "Deleting your account"],
};
const PAGES = Object.keys(OPERATOR_PAGES) as OperatorPage[];

const STYLE = markup`<style>
:root { color-scheme: light dark; font: 1.125rem/1.6 system-ui, sans-serif }
body { max-width: 40rem; margin: auto; padding: 0 1rem 2rem; word-break: keep-all; overflow-wrap: anywhere }
h1 { font-size: 1.4rem } h2 { font-size: 1.1rem; margin-top: 1.6rem } p { white-space: pre-line }
small { font-size: .8rem; font-weight: normal } dd { margin: 0 0 .8rem; font-weight: bold }
a { display: inline-block; padding: .55rem 0 } nav { display: grid; margin-top: 2rem; border-top: 1px solid }
aside { border: 1px solid; border-radius: 12px; padding: .6rem 1rem; margin: 1rem 0 }
</style>`;

const both = (korean: string, english: string): Markup =>
  markup`${korean} <small lang="en">${english}</small>`;

function facts(rows: [label: Markup, value: string | Markup | undefined][]): Markup {
  const given = rows.flatMap(([label, value]) => (value ? markup`<dt>${label}<dd>${value}` : []));
  if (given.length > 0) return markup`<dl>${given}</dl>`;
  return markup`<p>${both("운영자가 아직 등록하지 않았어요.", "The operator has not given this yet.")}</p>`;
}

const contactFacts = ({ name, contact: { email, phone } }: Operator): Markup =>
  facts([
    [both("운영자", "Operator"), name],
    [both("이메일", "Email"), email && markup`<a href="mailto:${email}">${email}</a>`],
    [
      both("전화", "Phone"),
      phone && markup`<a href="tel:${phone.replace(/[\s-]/g, "")}">${phone}</a>`,
    ],
  ]);

const sellerFacts = ({ seller }: Operator): Markup =>
  facts([
    [both("상호", "Business name"), seller?.businessName],
    [both("대표자", "Representative"), seller?.representative],
    [both("주소", "Address"), seller?.address],
    [both("사업자등록번호", "Registration number"), seller?.registrationNumber],
    [both("통신판매업 신고번호", "Mail-order licence"), seller?.mailOrderNumber],
  ]);

/** A line that starts with "# " is a heading. All else is text, as it was typed. */
function policyText(policy: string): Markup {
  const parts = policy
    .split(/^# (.*)$/m)
    .map((text, index) => (index % 2 ? markup`<h2>${text}</h2>` : markup`<p>${text.trim()}</p>`));
  const draft = both(
    "운영자가 아직 검토하지 않은 초안이에요.",
    "A draft that the operator has yet to review.",
  );
  return markup`${isDraft(policy) ? markup`<aside>${draft}</aside>` : ""}${parts}`;
}

const ACCOUNT_DELETION = markup`<p>앱이나 이 사이트에서 로그인한 뒤 <a href="/settings">더보기 › 설정</a>에서 ‘계정 삭제’를 누르세요. 받지 않은 주문이 있으면 먼저 취소하거나 받아야 해요. 로그인할 수 없으면 운영자에게 연락해 주세요.</p>
<p>계정과 알림, 배송지, 장바구니, 의견은 바로 삭제돼요. 주문 기록은 이름, 전화번호, 주소를 지운 채 회계용으로 남아요. 백업에 남은 정보는 개인정보 처리방침에 적힌 기간이 지나면 지워져요.</p>
<div lang="en"><p>Sign in, in the app or on this site, and press “Delete account” under More › Settings. An order that you have not received must first be cancelled or arrive. If you cannot sign in, contact the operator.</p>
<p>Your account, alerts, addresses, cart and feedback go at once. Orders are kept for accounting, without your name, phone number or address. Backups are kept for as long as the privacy notice says.</p></div>`;

function bodyOf(page: OperatorPage, { operator, policies }: City): Markup {
  if (page === "contact") return contactFacts(operator);
  const contact = markup`<h2>${both(...TITLES.contact)}</h2>${contactFacts(operator)}`;
  if (page === "seller") return markup`${sellerFacts(operator)}${contact}`;
  return markup`${page === "accountDeletion" ? ACCOUNT_DELETION : policyText(policies[page])}${contact}`;
}

function documentOf(page: OperatorPage, city: City): Markup {
  const links = PAGES.filter((other) => other !== page).map(
    (other) => markup`<a href="${OPERATOR_PAGES[other]}">${both(...TITLES[other])}</a>`,
  );
  return markup`<!doctype html><html lang="ko"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${TITLES[page][0]} · ${city.name}</title>${STYLE}
<header><a href="/">${both("우리 동네 강좌", "Local Courses")}</a></header>
<main><h1>${both(...TITLES[page])}</h1>${bodyOf(page, city)}</main><nav>${links}</nav></html>`;
}

export function registerOperatorPages(app: Api, city: City): void {
  for (const page of PAGES) {
    const { text } = documentOf(page, city);
    app.get(OPERATOR_PAGES[page], { schema: { hide: true } }, (_request, reply) =>
      reply.type("text/html; charset=utf-8").header("cache-control", "no-cache").send(text),
    );
  }
}
