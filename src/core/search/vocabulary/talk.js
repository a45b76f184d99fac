// What people say around an order. Phrases are parted by commas, and "a|b c" stands for "a c" and "b c".

// These go with an item, so an unknown word before one is something that the shop lacks: "cement bhi chahiye".
export const ASKING = `
bhi, chahiye, chaiye, chahie, chahye, chaahiye, chahiyen, chiye, dena, dedo, dediye, dijiye, dijie, dijiyega,
deejiye, dedena, dijiyo, dijiega, dedijiye, de, dalo, daalo, likho, likhna, jodo, lena, lene, leni, lelo, dikhao,
dikhana, lao, lana, laana, laao, laiye, milega, milegi, milenge, bhejo, bhejna, bhejiye, bhejdo, bhejdena, bhej,
nikalo, tolo, mangwana, mangana, mangao, mangwao, lagega, lagegi, pahije, dya, too, needed, required, available,
भी, चाहिए, चाहिये, चहिए, देना, देदो, दीजिए, दीजिये, दीजिएगा, दे, दें, डालो, डालें, लिखो, लिखना, जोड़ो, जोड़ें, जोड़िए, लेना, लेने,
लेनी, दिखाओ, दिखाना, लाओ, लाना, लाइए, मिलेगा, मिलेगी, मिलेंगे, भेजो, भेजना, भेजिए, भेजें, भेज, निकालो, तोलो, मंगवाना, मंगाना,
मंगाओ, लगेगा, पाहिजे, द्या, as well`;

// These say nothing about the words beside them.
export const FILLERS = `
please, plz, pls, plss, kindly, kripya, mujhe, muje, mujhko, mereko, humko, hame, hamein, hume, humein, zara, jara,
bas, haan, han, ha, haa, ok, okay, accha, acha, achha, thoda, thodi, thode, sa, si, yaar, yar, arre, are, arey, toh,
to, na, naa, hai, hain, h, he, tha, thi, kya, sirf, keval, lagbhag, kareeb, karib, woh, wo, vo, ye, yeh, um, umm, uh,
hmm, oh, karo, karna, karein, kijiye, kar, i, id, im, ill, we, me, us, you, get, give, want, need, needs, add, buy,
send, bring, put, take, like, would, could, can, will, have, some, few, of, the, an, just, only, about, around,
approx, yes, yeah, so, qty, quantity, more, another, extra, any, koi, kuch, mere|hamare ko|liye, pick up,
प्लीज, कृपया, मुझे, मुझको, मेरेको, हमको, हमें, जरा, बस, हां, हा, ओके, अच्छा, थोड़ा, थोड़ी, थोड़े, सा, सी, यार, अरे, तो, ना, न, है, हैं,
था, थी, थे, क्या, सिर्फ, केवल, लगभग, करीब, वो, वह, ये, यह, करो, करना, करें, कीजिए, कर, ऐड, एड, ऑफ, गिव, कोई, कुछ, कि, हम्म,
मेरे|हमारे को|लिए`;

// A name may come before one of these: "Raju bhaiya".
export const FORMS_OF_ADDRESS = `
bhaiya, bhaiyya, bhaia, bhayya, bhaya, bhai, bhaisahab, bhaiyaji, uncle, aunty, auntie, sir, madam, mam, didi, sahab,
saab, beta, sethji, seth, lala, lalaji, ji, bro, boss, anna, kaka, chacha, bhabhi, dada, mummy, papa, mom,
भैया, भइया, भय्या, भाई, भाईसाहब, अंकल, आंटी, सर, मैडम, दीदी, साहब, बेटा, सेठजी, सेठ, लाला, जी, काका, चाचा, भाभी, मम्मी, पापा`;

// These belong to a sentence about something else, and so do the unknown words beside them.
export const SMALL_TALK = `
hello, helo, hi, hii, hey, dear, namaste, namaskar, pranam, salam, ram ram, radhe radhe, jai shri|shree ram|krishna,
good morning|evening|afternoon, gm, thanks, thank, thanku, thankyou, thx, dhanyavad, dhanyawad, shukriya, bye, suno,
suniye, sun, dekho, bolo, bol, batao, bataiye, batana, theek, thik, sahi, chalo, itna, itne, hi, ho, hoga, hogi, honge,
hua, hue, gaya, gayi, gaye, raha, rahi, rahe, hoon, hu, hun, main, mai, maine, mera, meri, mere, hum, hamara, aap,
aapka, aapke, aapko, apna, apne, tum, unka, unke, unko, uska, uske, usko, usne, iska, isko, isme, usme, is, ko, ne, se,
pe, par, mein, tak, paas, lekin, magar, agar, jo, jab, kab, kaise, kitna, kitne, kitni, kaun, kahan, yahan, sab, sabhi,
aaj, aj, kal, parso, subah, shaam, sham, dopahar, raat, abhi, ab, jaldi, turant, baad, pehle, pichle, mahine, hafte,
ghar, dukan, dukaan, saman, samaan, saaman, rashan, ration, kirana, paisa, paise, baki, baaki, nakad, nagad, jama,
udhar, udhaar, udhari, hisab, hisaab, khata, khate, naam, banao, khatam, khatm, dunga, dungi, denge, lunga, aaunga,
aana, aao, aate|aati waqt|samay|hue, sakte, sakta, sakti, jayega, liya, becha, beche, bechi, bika, kharida, wapas,
order, orders, list, lists, grocery, groceries, shopping, item, items, things, following, below, these, this, that,
thats, it, its, them, all, my, our, your, his, her, in, on, at, by, from, into, if, but, be, am, was, has, there, here,
what, how, when, much, let, know, today, tomorrow, tonight, morning, evening, afternoon, now, soon, asap, urgent,
urgently, quickly, before, week, weekly, month, monthly, home, house, address, deliver, delivery, delivered, cart,
basket, bill, total, amount, payment, pay, paid, cash, upi, gpay, paytm, phonepe, online, credit, account, customer,
tell, ask, check, collect, adjust, keep, come, reach, help, share, should, shall, must, may, does, did, had, been,
were, they, she, him, their, who, which, where, why, than, till, until, after, again, already, still, very, really,
someone, anyone, something, anything, everything, else, last, next, previous, earlier, early, late, later, time,
yesterday, amt, money, balance, pending, due, price, prices, cost, discount, purchase, receipt, invoice, stock,
message, msg, phone, door, office, boy, ur, tmrw, tom, sure, great, dues,
sold, sell, done, confirm, call, possible, usual, same, regards, forwarded, monday, tuesday, wednesday, thursday,
friday, saturday, sunday, store, stores, shop, market, bazaar, road, street, marg, nagar, colony, society, apartment,
apartments, near, opposite, pickup, ready, place, bought, purchased, prepare, der, jyada, zyada, kharab, hona, aaya, mila, bhool, bhoolna, mat karna|karo|bhoolna,
happy diwali|holi|eid|navratri, happy new year, kya haal, ruko, rukiye, wah, bahut badhiya|accha|achha,
le, diya, diye, aisa, aise, leke, lekar, aayega, aayegi,
 ek kaam|kam karo|karna|kijiye, aur kuch, aur|kuch nahi, aur|kuch nahi chahiye,
aur kuch nahi, aur kuch nahi chahiye, nothing else, koi baat nahi, no problem, nahi to|toh, ke saath|sath,
हेलो, हैलो, हलो, हाय, नमस्ते, नमस्कार, प्रणाम, राम राम, राधे राधे, जय श्री राम|कृष्ण, गुड मॉर्निंग, धन्यवाद, शुक्रिया, थैंक यू, थैंक्स,
सुनो, सुनिए, देखो, बोलो, बोल, बताओ, बताइए, बताना, ठीक, सही, चलो, इतना, ही, हो, होगा, होगी, होंगे, हुआ, हुए, गया, गई, गए, रहा, रही,
रहे, हूं, मैं, मैंने, मेरा, मेरी, मेरे, हम, आप, आपका, आपके, आपको, अपना, तुम, उनका, उनके, उनको, उसका, उसके, उसको, इसका, इसको, इसमें,
उसमें, इस, को, ने, से, पे, पर, में, मे, तक, पास, लेकिन, अगर, जो, जब, कब, कैसे, कितना, कितने, कितनी, कौन, कहां, यहां, सब, आज, कल,
परसों, सुबह, शाम, दोपहर, रात, अभी, अब, जल्दी, तुरंत, बाद, पहले, पिछले, महीने, हफ्ते, घर, दुकान, सामान, राशन, किराना, पैसा, पैसे,
बाकी, नकद, नगद, कैश, जमा, उधार, उधारी, हिसाब, खाता, खाते, नाम, बनाओ, खत्म, दूंगा, दूंगी, देंगे, आना, सकते, सकता, जाएगा, लिया, लिए,
बेचा, बेचे, बेची, बिका, खरीदा, ऑर्डर, आर्डर, लिस्ट, सूची, कार्ट, बिल, टोटल, कुल, पेमेंट, डिलीवरी, ग्राहक, पता,
क्या हाल, रुको, रुकिए, वाह, बहुत बढ़िया|अच्छा,
स्टोर, बाजार, रोड, नगर, कॉलोनी, देर, ज्यादा, खराब, होना, आया, मिला, भूलना, मत, ले, दिया, दिए, दिये, ऐसा, लेके, लेकर, आएगा, आएगी,
एक काम करो|करना|कीजिए|कीजिये, और कुछ, और|कुछ नहीं, और|कुछ नहीं चाहिए, और कुछ नहीं, और कुछ नहीं चाहिए, कोई बात नहीं, नहीं तो, के साथ`;

// The "do" after one of these stems means "give", not "two".
export const COMPOUND_VERBS = `
de|kar|likh|rakh|tol|taul|bhej|bhijwa|bhijva|pahuncha|nikal|jod|laga|la|le|pakda|pakad|bandh|baandh|dikha|dila|chadha|bata|bana|manga|mangwa|daal|dal
 do|dena|de|dijiye|dijie|dijiyega|dein|den|dijiyo|diya|diye|doge|lo|lena|lijiye|liya|aana|aao,
दे|कर|लिख|रख|तोल|तौल|भेज|भिजवा|पहुंचा|निकाल|जोड़|लगा|ला|ले|पकड़ा|बांध|दिखा|दिला|चढ़ा|बता|बना|मंगा|मंगवा|डाल
 दो|देना|दे|दीजिए|दीजिये|दीजिएगा|दें|दियो|दिया|दिए|दोगे|लो|लेना|लीजिए|लिया|आना|आओ,
add|pack|order|deliver|ready|ऐड|एड|पैक|ऑर्डर kar|कर do|dena|dijiye|lo|दो|देना|दीजिए|लो, add|pack|पैक kardo|karo|करो`;

export const CONJUNCTIONS = `
aur, or, phir, fir, then, also, plus, tatha, ani, aani, after that, along with, uske|iske baad|bad|alawa,
saath|sath me|mein, और, ओर, फिर, तथा, एवं, व, प्लस, आणि, उसके|इसके बाद|अलावा, साथ में`;

// What a purchase is for comes before the Hindi and after the English: "kheer ke liye", "for the kheer".
export const AFTER_PURPOSE = 'ke liye|lie, के लिए|लिये';
export const BEFORE_PURPOSE = 'for, for the|my|making, to make';

/** Words that change what was said before. order/corrections.js says what each kind does. */
export const CUES = {
  replace: `nahi, nahin, nhi, nai, sorry, no no, no wait, i mean, oops, balki, ki jagah, ke badle|bajay,
    नहीं, नही, सॉरी, बल्कि, की जगह, के बदले|बजाय`,
  restateNext: 'make it|that, make, change, change it|that, update, actually, wait, matlab, मतलब',
  restateLast: 'kar do|dena|dijiye, kardo, instead, कर दो|देना|दीजिए, करदो',
  removeLast: `nahi|nahin|nhi chahiye|chaiye|chahie|lena|dena|bhejna, mat do|dena|dijiye|bhejna|bhejo|dalo|daalo|lana|likho|likhna|jodo,
    hata|rehne|rahne|chhod|chod|kaat do|de|dena|dijiye, hatao, hatado, not needed|required,
    cancel|remove|delete|kam karo|kardo, cancel|remove|delete|kam kar do|dena|dijiye, cancel|remove|scratch|forget|leave that|it,
    isko|ise|usko hata|rehne|chhod do|dena, इसको|इसे|उसको|उसे हटा|रहने|छोड़ दो|देना,
    नहीं|नही चाहिए|चाहिये|लेना|देना|भेजना, मत दो|देना|दीजिए|भेजना|भेजो|डालो|लाना|लिखो|लिखना|जोड़ो, हटा|रहने|छोड़|काट दो|दे|दें|देना|दीजिए, हटाओ, हटाएं,
    कैंसिल|कैंसल|रिमूव|कम करो, कैंसिल|कैंसल|रिमूव|कम कर दो|देना|दीजिए`,
  removeEither: 'cancel, कैंसिल, कैंसल',
  removeNext:
    'remove, delete, skip, not, forget, take|leave out|off, no need, no need for|of, dont want|need|send|add, do not want|need|send|add, रिमूव',
  replaceNext: 'instead of, in place of, rather than',
  no: 'no, नो',
};

// A list's sections. They are headings only when they stand alone.
export const HEADINGS = `
vegetables veggies veg fruits dairy spices masalas masale pulses dals grains cereals staples snacks beverages
toiletries cleaning household personal care essentials provisions bakery others other misc products supplies and &
sabzi sabji sabziyan सब्जी सब्जियां फल मसाले दालें अनाज अन्य`;
