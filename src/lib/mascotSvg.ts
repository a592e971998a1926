const OPEN_EYE = `<circle id="eye" cx="85" cy="44" r="4" fill="#17231E"/><circle id="eye-highlight" cx="86.3" cy="42.6" r="1.2" fill="#fff"/>`;
const CLOSED_EYE = `<path d="M80.5 43.5q4.5 5 9 0" stroke="#17231E" stroke-width="2.5" stroke-linecap="round" fill="none"/>`;

const BODY = [
  `<path id="legs" d="M52 100v11m-5 0h11M68 100v11m-5 0h11" stroke="#D9953B" stroke-width="3.5" stroke-linecap="round" fill="none"/>`,
  `<path id="tail" d="M26 66 5 50c-2 14 4 30 22 34z" fill="#5E9680"/>`,
  `<path id="crest" d="M66 24c-6-4-9-10-7-15 6 1 10 7 11 13 1-6 5-10 10-10 1 5-3 10-8 13z" fill="#5E9680"/>`,
  `<path id="body" d="M70 20c20 0 33 16 33 38 0 28-18 45-43 45-23 0-40-13-40-33 0-6 5-8 11-10 12-5 8-40 39-40z" fill="#8FC7AF"/>`,
  `<path id="belly" d="M102.6 64c-2 24-19 39-42.6 39-4 0-8-.4-11-1.2 2-24 24-43 53.6-37.8z" fill="#FBEFCB"/>`,
  `<path id="wing" d="M34 68c9-7 24-8 29 1 4 9-5 17-14 15-7-1-13-8-15-16z" fill="#5E9680"/>`,
  `<path id="beak" d="m100 43 15 6-13 7z" fill="#F0B04F" stroke="#F0B04F" stroke-width="2" stroke-linejoin="round"/>`,
  `<circle id="cheek" cx="79" cy="56" r="5.5" fill="#F3A995" opacity=".85"/>`,
].join('');

/** Returns the mascot as SVG markup, which screens, printed pages and app icons share. */
export function buildMascotSvg({ isAsleep }: { isAsleep: boolean }): string {
  const eye = isAsleep ? CLOSED_EYE : OPEN_EYE;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120">${BODY}${eye}</svg>`;
}
