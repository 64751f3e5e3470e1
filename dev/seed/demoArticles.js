export const DEMO_ARTICLES = [
  {
    articleId: 'delivery-times',
    title: 'Delivery times and costs',
    category: 'Shipping',
    body: `Orders placed before **14:00** leave our warehouse the same day.

| Destination | Arrives in | Cost |
| --- | --- | --- |
| Türkiye | 1–2 days | Free |
| Europe | 3–5 days | €9 |
| Elsewhere | 5–9 days | €19 |

## If your order is late

1. Check the [tracking page](https://kumsal.example/track).
2. Allow one more working day.
3. Write to us with your *order number*.

> Couriers do not deliver on Sundays or public holidays.`,
  },
  {
    articleId: 'change-address',
    title: 'Changing a delivery or invoice address',
    category: 'Shipping',
    body: 'We can change the delivery address until the order ships. A corrected invoice is sent within **one working day**.',
  },
  {
    articleId: 'returns',
    title: 'Returns and exchanges',
    category: 'Returns',
    body: 'Return unused items within **30 days** of delivery.\n\n- Returns within Türkiye are free.\n- A refund takes up to 5 working days.',
  },
  {
    articleId: 'goodwill',
    title: 'Goodwill discounts',
    category: 'Returns',
    isPublic: false,
    body: 'For a late delivery, agents may offer up to **10%**. Anything above that needs a supervisor.',
  },
  {
    articleId: 'linen-care',
    title: 'Washing linen and cotton towels',
    category: 'Product care',
    body: 'Wash at **30 °C** without softener, and dry in the shade. Linen shrinks by about 3% in its first wash.',
  },
  {
    articleId: 'wholesale-prices',
    title: 'Wholesale price tiers',
    category: 'Wholesale',
    isPublic: false,
    body: 'Quotes are valid for 14 days.\n\n- From 50 pieces: 15% off\n- From 200 pieces: 25% off, with free logo embroidery',
  },
  {
    articleId: 'iade',
    title: 'İade ve değişim',
    category: 'Sipariş',
    language: 'tr',
    body: 'Kullanılmamış ürünleri teslimattan sonraki **30 gün** içinde ücretsiz iade edebilirsiniz.',
  },
  {
    articleId: 'shipping-ar',
    title: 'مواعيد الشحن والتوصيل',
    category: 'الشحن',
    language: 'ar',
    body: 'نشحن الطلبات في **اليوم نفسه** إذا وصلتنا قبل الثانية ظهرًا.\n\n- داخل تركيا: يوم أو يومان\n- دول الخليج: من 5 إلى 9 أيام',
  },
].map((article) => ({ language: 'en', isPublic: true, ...article }));
