// Words that leave a product the plain thing: "Fresh Potato Loose" is potato.
export const PACKAGING = `
loose, khula, khuli, khulla, खुला, खुली, लूज
packet, packets, pack, packs, pkt, पैकेट, पैक
pouch, sachet, thaili, pudiya, थैली, पुड़िया, पाउच
bottle, botal, shishi, शीशी, बोतल, बोतलें, bottles, बॉटल
box, dabba, dibba, dabbe, dibbe, dabbi, dibbi, carton, डिब्बे, डब्बे, डिब्बी, डब्बी, डिब्बा, डब्बा, बॉक्स
jar, जार
tin, can, टिन, कैन
bag, bori, katta, बोरी, कट्टा, बैग
refill, रिफिल
piece, pc, pcs, unit, u, nos, पीस, नग
bunch, gaddi, गड्डी
rs, mrp
x
fresh, taza, taja, ताजा, ताजी, फ्रेश
pure, shudh, shuddh, शुद्ध, प्योर
desi, deshi, देसी, देशी
plain, sada, saada, सादा, सादी, प्लेन
regular, रेगुलर
premium, प्रीमियम
original, asli, असली, ओरिजिनल
`;

export const DESCRIPTIONS = `
and, n, एंड, एण्ड, ऐंड
red, lal, laal, लाल, रेड
green, hara, hari, hare, हरा, हरी, हरे, ग्रीन
black, kala, kali, kale, kaala, kaali, काला, काली, काले, ब्लैक
white, safed, safaid, सफेद, व्हाइट, वाइट
yellow, peela, peeli, pila, pili, पीला, पीली, येलो
blue, neela, neeli, नीला, नीली, ब्लू
brown, bhura, भूरा, ब्राउन
pink, gulabi, गुलाबी, पिंक
gold, गोल्ड
big, large, bada, badi, bade, बड़ा, बड़ी, बड़े, लार्ज
small, mini, chhota, chota, chhoti, choti, छोटा, छोटी, छोटे, स्मॉल
thick, coarse, mota, moti, jada, मोटा, मोटी
thin, fine, patla, patli, barik, bareek, पतला, पतली, बारीक
whole, sabut, saabut, akha, akkha, khada, khadi, साबुत, खड़ा, खड़ी
powder, pisa, pisi, ground, पाउडर, पावडर, पिसा, पिसी
split, chilka, chhilka, chilti, छिलका
washed, dhuli, dhuli hui, mogar, धुली, मोगर
seed, beej, dana, daana, बीज, दाना
leaf, leaves, patta, patti, patte, पत्ता, पत्ती, पत्ते
dry, dried, sukha, sukhi, sookha, sookhi, सूखा, सूखी, ड्राई
raw, kachha, kacha, kaccha, kachi, kacchi, कच्चा, कच्ची
roasted, bhuna, bhuni, bhune, भुना, भुनी, भुने, रोस्टेड
sweet, meetha, meethi, mitha, मीठा, मीठी, स्वीट
sour, khatta, khatti, खट्टा, खट्टी
spicy, teekha, tikha, teekhi, तीखा, तीखी
salted, salty, सॉल्टेड
hot, garam, गरम, गर्म, हॉट
cold, thanda, ठंडा, कोल्ड
refined, रिफाइंड
organic, jaivik, जैविक, ऑर्गेनिक
liquid, लिक्विड
bar, tikiya, tikia, टिकिया, बट्टी, बार
cow, gay, gaay, gai, गाय, काउ
buffalo, bhains, भैंस
baby, bachha, bachhe, bachon, बच्चा, बच्चे, बच्चों, बेबी
hair, baal, balon, बाल, बालों, हेयर
tooth, dant, daant, दांत, दंत
utensil, dish, bartan, बर्तन
clothes, fabric, laundry, kapda, kapde, कपड़ा, कपड़े
puja, pooja, पूजा
fasting, vrat, upvas, upwas, farali, व्रत, उपवास, फलाहारी
mix, mixed, मिक्स
number, no, नंबर, नम्बर
good, गुड
night, knight, नाइट
dairy, डेयरी, डेरी
with, विद
lump, gaanth, ganth, bheli, गांठ, भेली
crushed, kuta, kuti, कुटा, कुटी
fried, tala hua, fry, फ्राइड
boiled, ubla, उबला
frozen, फ्रोजन
unpolished, bina polish, अनपॉलिश्ड
iodised, iodized, iodine, आयोडाइज्ड, आयोडीन
toned, टोंड
long, lamba, lambi, लंबा, लंबी
round, gol, गोल
soft, naram, नरम, सॉफ्ट
strong, kadak, कड़क, स्ट्रांग
slice, स्लाइस
cube, क्यूब
men, mens, gents, मेन, जेंट्स
women, ladies, वूमेन, लेडीज
kids, junior, किड्स, जूनियर
face, facial, chehra, चेहरा, फेस
shoe, joote, शू
mister, mr, मिस्टर
doctor, dr, डॉक्टर
food, khana, खाना, फूड
lip, hoth, honth, होंठ, लिप
eye, aankh, आंख
ear, kaan, कान
foot, feet, pair, पैर
heel, edi, एड़ी
hand, haath, हाथ, हैंड
skin, twacha, त्वचा, स्किन
broken, tukda, tukdi, toota, टुकड़ा, टुकड़ी, टूटा
peeled, chhila, chhili, छिला, छिली
seedless, bina beej, बिना बीज
unsalted, bina namak, बिना नमक
nail, nakhun, keel, नाखून, कील, नेल
tongue, jeebh, जीभ
`;
