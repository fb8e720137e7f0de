import { encodeJpeg } from '../../desktop/adapters/photos';

/** Draws a specimen card on a desk, as a data URI. */
function drawSpecimen(content: string): string {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 400 300"
      font-family="sans-serif" fill="#22324A">
      <rect width="400" height="300" fill="#5B4636" />
      <rect x="34" y="45" width="332" height="210" rx="13" fill="#E6EEF6" />
      ${content}
    </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export const SAMPLE_FRONT_URI = drawSpecimen(`
  <text x="52" y="78" font-size="15" font-weight="bold">IDENTITY CARD</text>
  <text x="348" y="78" font-size="11" text-anchor="end" fill="#B82560">SPECIMEN</text>
  <rect x="52" y="96" width="104" height="138" rx="6" fill="#C3D2E4" />
  <circle cx="104" cy="148" r="26" fill="#7F95B2" />
  <path d="M60 234a44 52 0 0 1 88 0z" fill="#7F95B2" />
  <g font-size="8" fill="#4E5F77">
    <text x="174" y="108">SURNAME</text>
    <text x="174" y="152">GIVEN NAME</text>
    <text x="174" y="196">NUMBER</text>
  </g>
  <g font-size="15">
    <text x="174" y="126">ASHDOWN</text>
    <text x="174" y="170">ROBIN</text>
    <text x="174" y="214">A1402759</text>
  </g>`);

export const SAMPLE_BACK_URI = drawSpecimen(`
  <rect x="34" y="68" width="332" height="38" />
  <text x="52" y="140" font-size="11" fill="#B82560">SPECIMEN</text>
  <g font-family="monospace" font-size="16">
    <text x="52" y="206" textLength="296">IDUTOA1402759«««««««««««««««</text>
    <text x="52" y="232" textLength="296">ASHDOWN««ROBIN««««««««««««««</text>
  </g>`);

export async function renderSamplePhoto(uri: string): Promise<Uint8Array> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return encodeJpeg(image);
}
