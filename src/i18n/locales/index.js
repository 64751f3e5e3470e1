import ar from './ar';
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import ru from './ru';
import tr from './tr';
import uz from './uz';

/** Each language's translation files, one per product area. */
export const BUNDLES_BY_LANGUAGE = { tr, en, de, fr, ru, es, ar, uz };
