export const HELP_CENTER_TEXTS = {
  en: {
    title: 'Help center',
    search: 'Search',
    noResults: 'No articles found.',
    notFound: 'This page doesn’t exist.',
  },
  tr: {
    title: 'Yardım merkezi',
    search: 'Ara',
    noResults: 'Makale bulunamadı.',
    notFound: 'Böyle bir sayfa yok.',
  },
  ar: {
    title: 'مركز المساعدة',
    search: 'بحث',
    noResults: 'لم يتم العثور على مقالات.',
    notFound: 'هذه الصفحة غير موجودة.',
  },
};
