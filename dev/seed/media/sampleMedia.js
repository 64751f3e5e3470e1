import { encodePng } from './encodePng.js';

const SAMPLE_RATE = 8000;

function drawTowel(color) {
  const bytes = encodePng(640, 480, (x, y) => {
    const along = x - 0.5 + (y - 0.5) * 0.12;
    const across = y - 0.5 - (x - 0.5) * 0.2;
    const distance = Math.abs(along);
    const isFringe = distance < 0.4 && Math.sin(across * 150) > 0.2;
    if (Math.abs(across) > 0.3 || (distance > 0.35 && !isFringe)) {
      return [214 - y * 24, 190 - y * 26, 158 - y * 28, 255];
    }
    const isStripe = distance > 0.16 && Math.sin(distance * 130) > 0.3;
    const shade = 0.95 + 0.05 * Math.sin(along * 700) * Math.sin(across * 520);
    return [...(isStripe || distance > 0.35 ? [250, 246, 236] : color).map((channel) => channel * shade), 255];
  });
  return { bytes, mime: 'image/png' };
}

function drawSmiley() {
  const bytes = encodePng(384, 384, (x, y) => {
    const radius = Math.hypot(x - 0.5, y - 0.5);
    const isEye = Math.hypot(Math.abs(x - 0.5) - 0.15, (y - 0.4) * 0.7) < 0.045;
    const isMouth = y > 0.6 && Math.abs(radius - 0.26) < 0.025;
    return isEye || isMouth ? [92, 56, 12, 255] : [255, 214 - y * 50, 60, radius < 0.46 ? 255 : 0];
  });
  return { bytes, mime: 'image/png' };
}

function synthesizeMelody(seconds) {
  const frequencies = [392, 440, 523, 440, 349, 392];
  const samples = Uint8Array.from({ length: SAMPLE_RATE * seconds }, (element, index) => {
    const time = index / SAMPLE_RATE;
    const frequency = frequencies[Math.floor(time * 2) % frequencies.length];
    return 128 + 50 * (1 - ((time * 2) % 1)) * Math.sin(2 * Math.PI * frequency * time);
  });
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  // The format chunk: 16 bytes long, PCM, one channel, 8,000 samples and bytes per second, 8 bits per sample.
  header.write('1000000001000100401f0000401f000001000800', 16, 'hex');
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return { bytes: Buffer.concat([header, samples]), mime: 'audio/wav' };
}

function createPdf(title) {
  const content = `BT /F1 24 Tf 72 760 Td (${title}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return { bytes: Buffer.from(body + crossReferences + trailer), mime: 'application/pdf' };
}

/** Maps a media id to the function that generates its `{ bytes, mime }`. */
export const SAMPLE_MEDIA = {
  'sample-image': () => drawTowel([52, 72, 132]),
  'sample-image-coral': () => drawTowel([214, 104, 84]),
  'sample-sticker': drawSmiley,
  'sample-audio': () => synthesizeMelody(8),
  'sample-document': () => createPdf('Kumsal Store'),
};
