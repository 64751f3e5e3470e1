export const HELP_CENTER_TEXTS = {
  en: { title: 'Help center', search: 'Search', noResults: 'No articles found.', notFound: 'This page doesn’t exist.' },
  tr: { title: 'Yardım merkezi', search: 'Ara', noResults: 'Makale bulunamadı.', notFound: 'Böyle bir sayfa yok.' },
  de: {
    title: 'Hilfecenter',
    search: 'Suche',
    noResults: 'Keine Artikel gefunden.',
    notFound: 'Diese Seite gibt es nicht.',
  },
  fr: {
    title: 'Centre d’aide',
    search: 'Rechercher',
    noResults: 'Aucun article trouvé.',
    notFound: 'Cette page n’existe pas.',
  },
  ru: { title: 'Справочный центр', search: 'Поиск', noResults: 'Статьи не найдены.', notFound: 'Такой страницы нет.' },
  es: {
    title: 'Centro de ayuda',
    search: 'Buscar',
    noResults: 'No se encontraron artículos.',
    notFound: 'Esta página no existe.',
  },
  ar: {
    title: 'مركز المساعدة',
    search: 'بحث',
    noResults: 'لم يتم العثور على مقالات.',
    notFound: 'هذه الصفحة غير موجودة.',
  },
  uz: {
    title: 'Yordam markazi',
    search: 'Qidiruv',
    noResults: 'Maqolalar topilmadi.',
    notFound: 'Bunday sahifa yoʻq.',
  },
};
