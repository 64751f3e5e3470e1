import { listSearchWords } from './searchText.js';
import { truncateText } from './truncateText.js';

const MAX_KEYWORD_COUNT = 12;
const MAX_TEXT_LENGTH = 2000;
// A prefix of this length also finds other inflections: "delivered" finds "delivery".
const STEM_LENGTH = 5;
// Shorter words are mostly particles. Arabic omits short vowels, so three letters suffice there.
const KEYWORD_PATTERN = /^(\D{4,}|[\u0621-\u064A]{3})$/;

const STOP_WORDS = new Set(
  listSearchWords(`
    about been before could does from good have hello just like morning much need please should still thank thanks that
    there they this want what when where which will with would your
    acaba benim için lütfen merhaba nasıl nerede teşekkürler zaman
    bitte danke eine guten habe hallo kann meine nicht wann
    avec bonjour comment dans merci pour quand vous
    cómo cuándo dónde favor gracias hola para puedo
    здравствуйте когда можно пожалуйста спасибо
    iltimos qachon qanday rahmat salom uchun
    أين إلى شكرا على كيف متى مرحبا هذا يمكن
  `),
);

/** Returns the word stems that say what a customer's `text` is about. */
export function listKeywords(text) {
  const stems = listSearchWords(text.slice(0, MAX_TEXT_LENGTH))
    .filter((word) => KEYWORD_PATTERN.test(word) && !STOP_WORDS.has(word))
    .map((word) => truncateText(word, STEM_LENGTH));
  return [...new Set(stems)].slice(0, MAX_KEYWORD_COUNT);
}
