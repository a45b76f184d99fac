export const signIn = {
  tagline: 'बिल, स्टॉक और खाता, इंटरनेट हो या न हो',
  withGoogle: 'Google से साइन इन करें',
  withLink: 'साइन इन करें',
  ownerLink: 'मालिक का लिंक',
  ownerLinkHint: 'सर्वर चालू होने पर जो लिंक दिखा था, उसे यहाँ पेस्ट करें',
  badLink: 'पूरा लिंक पेस्ट करें। उसमें #owner= होता है',
  oldLink: 'सर्वर हर बार चालू होने पर नया लिंक देता है, सबसे नया लिंक लें।',
  failed: 'साइन इन नहीं हुआ, फिर कोशिश करें',
  expired: 'आगे बढ़ने के लिए फिर साइन इन करें। आपके बिल और अधूरा बिल इस डिवाइस पर सुरक्षित हैं।',
  deleted: 'इस दुकान का सारा डेटा मिटा दिया गया है।',
  noGoogle: 'सर्वर में Google client id डालने पर यहाँ Google साइन इन दिखेगा।',
  noMethod: 'इस सर्वर पर Google साइन इन चालू नहीं है। सर्वर चलाने वाले को बताएँ।',
  server: 'सर्वर का पता',
  serverHint: 'पता या मालिक का लिंक लिखें या स्कैन करें',
  badAddress: 'ऐसा पता लिखें: https://shop.example.com',
  connect: 'जोड़ें',
  scan: 'QR स्कैन करें',
};

export const session = {
  elsewhereTitle: 'दूसरी विंडो में खुला है',
  elsewhereMessage: 'दुकान एक समय पर एक ही विंडो में खुल सकती है। अधूरा बिल साथ आ जाएगा।',
  takeOver: 'इसी विंडो में चलाएँ',
  takeOverFailed: 'दूसरी विंडो ने जवाब नहीं दिया। उसे बंद करके फिर कोशिश करें।',
  failedTitle: 'आपकी दुकान खुल नहीं पाई',
  failedMessage: 'कुछ भी मिटा नहीं है। थोड़ी जगह खाली करें, प्राइवेट ब्राउज़िंग चालू हो तो बंद करें, और फिर कोशिश करें।',
  expired: 'आप साइन आउट हो गए हैं। हाथ का काम पूरा करें, फिर दोबारा साइन इन करें।',
  deleted: 'यह दुकान दूसरे डिवाइस से मिटा दी गई है।',
  deletedTitle: 'यह दुकान मिटा दी गई है',
  deletedMessage_one: 'इस डिवाइस का {{count, grouped}} बिल भेजा नहीं गया था। हटाने से पहले उसे सेव कर लें।',
  deletedMessage_other: 'इस डिवाइस के {{count, grouped}} बिल भेजे नहीं गए थे। हटाने से पहले उन्हें सेव कर लें।',
  saveUnsent: 'बिना भेजे बिल CSV में सेव करें',
  removeCopy: 'इस डिवाइस से हटाएँ',
  removeUnsavedTitle: 'बिना सेव किए हटाएँ?',
  removeUnsavedMessage: 'ये बिल और कहीं नहीं हैं।',
};

export const account = {
  title: 'अकाउंट',
  shopSection: 'दुकान',
  device: 'इस डिवाइस के बिलों पर कोड {{deviceCode}} आता है',
  printer: 'प्रिंटर',
  noPrinter: 'कोई नहीं चुना',
  export: 'सारा डेटा निकालें',
  exportHint: 'बिल, खाता, स्टॉक और खर्च की Excel फ़ाइल',
  attachGoogle: 'Google खाता जोड़ें',
  attachGoogleHint: 'फिर साइन इन Google से होगा, और मालिक का लिंक बंद हो जाएगा',
  attached: 'Google खाता जुड़ गया',
  signInAgain: 'साइन इन करें',
  signOut: 'साइन आउट करें',
  signOutTitle: 'साइन आउट करें?',
  signOutMessage:
    'सर्वर पर बैकअप पक्का होने पर, दोबारा साइन इन करने तक दुकान इस डिवाइस से हट जाएगी। अधूरे और रोके हुए बिलों का बैकअप नहीं होता, वे नहीं बचेंगे।',
  signOutPending_one:
    '{{count, grouped}} बदलाव का बैकअप बाकी है। वह इसी डिवाइस पर रहेगा, और यहाँ दोबारा साइन इन करने पर भेजा जाएगा।',
  signOutPending_other:
    '{{count, grouped}} बदलावों का बैकअप बाकी है। वे इसी डिवाइस पर रहेंगे, और यहाँ दोबारा साइन इन करने पर भेजे जाएँगे।',
  signOutOthers: 'बाकी डिवाइस साइन आउट करें',
  signOutOthersHint: 'फ़ोन खो जाए तो यह करें',
  signOutOthersMessage: 'बाकी हर डिवाइस पर फिर साइन इन करना होगा। तब तक उनके बिना भेजे बिल उन्हीं पर रहेंगे।',
  othersSignedOut: 'बाकी डिवाइस साइन आउट हो गए',
  delete: 'सारा डेटा मिटाएँ',
  deleteMessage:
    'इससे हर बिल, सामान, ग्राहक और फ़ोटो सर्वर से और आपके सभी डिवाइस से मिट जाएगा। यह वापस नहीं आएगा। इसके लिए इंटरनेट चाहिए।',
  deleteLabel: 'पक्का करने के लिए DELETE लिखें',
  deleteMismatch: 'DELETE लिखें',
};

export const unsentBills = {
  billNo: 'बिल नंबर',
  status: 'स्थिति',
  active: 'चालू',
  cancelled: 'रद्द',
  customer: 'ग्राहक',
  total: 'बिल की रकम',
  item: 'सामान',
  itemAmount: 'सामान की रकम',
};
