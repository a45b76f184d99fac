export const GRAINS = `
rice, chawal, chaval, chaawal, tandul, चावल, राइस, चांवल, chaul, chawl, bhaat, भात > basmati, kolam, sona masoori, sona masuri
basmati, बासमती
sona masoori, sona masuri, सोना मसूरी
parboiled rice, boiled rice, sela, usna, ukda, सेला, उसना
broken rice, tukda rice, kanki, tukda chawal, kani, kinki, टुकड़ा चावल, कनकी, कनी
brown rice, ब्राउन राइस
wheat, gehu, gehun, gehoon, gahu, kanak, गेहूं, गेहू, व्हीट, gehoo, genhu, godhuma, gahun > lokwan, sharbati, sihori
corn, maize, makka, makki, makai, makke, bhutta, makkai, bhutte, मक्का, मक्की, मकई, मक्के, भुट्टा, कॉर्न, भुट्टे
pearl millet, bajra, bajri, bajre, बाजरा, बाजरे, बाजरी
sorghum, jowar, jwar, jawar, jwari, ज्वार, जवार, jawari, ज्वारी, जवारी
finger millet, ragi, nachni, nachani, mandua, रागी, नाचनी, मडुआ
barley, jau, jav, जौ
millet, mota anaj, मिलेट > bajra, jowar, ragi
barnyard millet, sama, samak, samo, bhagar, varai, moraiya, समा, सामक, भगर
foxtail millet, kangni, कंगनी
amaranth, rajgira, ramdana, राजगिरा, रामदाना
buckwheat, kuttu, कुट्टू
quinoa, kinoa, kinwa, क्विनोआ
sago, sabudana, saboodana, sabodana, tapioca, sabudane, साबूदाना, साबुदाना, साबूदाने, sabudhana, javvarisi
sugar, cheeni, chini, shakkar, shakar, sakhar, sakkar, चीनी, शक्कर, शकर, शुगर
powdered sugar, icing sugar, castor sugar, bura, boora, pisi cheeni, pithi sakhar, बूरा, पिसी चीनी
rock sugar, sugar candy, mishri, misri, khadi shakkar, khadi sakhar, मिश्री, मिसरी
khand, khandsari, raw sugar, खांड
jaggery, gud, gur, gudh, gul, गुड़, गुड, bellam, vellam, bheli gud, gurr
sweetener, sugar free, शुगर फ्री, sugar goli, sugar free goli, शुगर की गोली > stevia, sugar free gold, sugar free natura
paddy, dhan, धान
kodo, kodra, kodri, कोदो
little millet, kutki, कुटकी
popped rice, kheel, खील
sugar balls, elaichi dana, makhana dana, nakul dana, sakariya, इलायची दाना
cattle feed, pashu aahar, khali, khal, पशु आहार, खली
cottonseed, binola, kapasiya, बिनौला
bird feed, bird food, chugga, चुग्गा
`;

export const MILLED_GOODS = `
atta, aata, ata, flour, aate, wheat flour, wheat atta, chakki atta, peeth, pith, आटा, आटे, अट्टा, चून, gehu atta, gehun atta, गेहूं का आटा
maida, refined flour, all purpose flour, plain flour, मैदा
besan, gram flour, chickpea flour, chana atta, बेसन
semolina, suji, sooji, rava, rawa, ravo, सूजी, सुजी, रवा
dalia, daliya, broken wheat, cracked wheat, lapsi, porridge, दलिया, लापसी
poha, pohe, pauva, flattened rice, beaten rice, rice flakes, chura, chuda, aval, पोहा, पोहे, चूड़ा, चिउड़ा, chivda poha, chiura, chuda poha, चिवड़ा पोहा
puffed rice, murmura, murmure, kurmura, mamra, muri, lai, laiya, parmal murmura, murhi, मुरमुरा, मुरमुरे, कुरमुरा, लाई, लइया, मुरी, मूढ़ी, ममरा
sattu, roasted gram flour, सत्तू
corn flour, corn starch, कॉर्न फ्लोर
rice flour, rice atta, chawal atta, चावल आटा
makka atta, makki atta, makai atta, maize flour, मक्का आटा
arrowroot, ararot, arrarot, अरारोट
bran, chokar, चोकर, bhusi, husk, भूसी
soya chunks, soya badi, soya bari, soya wadi, soya vadi, soyabean badi, nutrela, सोया बड़ी, सोयाबीन बड़ी, न्यूट्रेला
oats, jai, ओट्स, जई
multigrain, मल्टीग्रेन
bread crumbs, ब्रेड क्रम्ब्स
`;

// A form that a thing is sold in, which leaves it that thing: "toor" alone asks for Toor Dal.
export const FORMS = `
dal, daal, dhal, lentil, pulses, दाल, दालें, डाल, mogar, मोगर, मुगर
`;

export const PULSES = `
toor, tur, tuvar, tuar, toovar, arhar, arahar, rahar, pigeon pea, tuwar, तूर, तुअर, तुवर, अरहर, तुर, रहर, तूवर, peeli dal, pili dal, toor dhal, पीली दाल
moong, mung, green gram, mug, moog, मूंग, मुंग, hari dal, हरी दाल
masoor, masur, malka, red lentil, मसूर, मलका, lal dal, लाल दाल
urad, udad, udid, urid, urd, black gram, उड़द, उरद, उडद, kali dal, ulundu, काली दाल
chana, channa, chane, bengal gram, gram, harbhara, चना, चने
kabuli chana, chickpea, chick peas, chole, chhole, chola, safed chana, काबुली चना, छोले, छोला, सफेद चना
kala chana, black chana, brown chana, desi chana, kale chane, kaala chana, काला चना, काले चने, देसी चना
roasted chana, roasted gram, bhuna chana, bhune chane, futana, phutana, daria, भुना चना, भुने चने, फुटाना
rajma, rajmah, kidney beans, राजमा
lobia, lobiya, chawli, chavli, chowli, cowpea, black eyed peas, black eyed beans, rongi, barbati, lobia dal, barbati dal, बरबटी दाल, लोबिया, चवली, बरबटी, रौंगी
moth, matki, moth beans, मोठ, मटकी
horse gram, kulthi, kulith, कुलथी
peas, pea, matar, mattar, mutter, vatana, watana, मटर, वटाना
soyabean, soybean, soya, soy, सोयाबीन, सोया
val, wal, field beans, वाल
sprouts, ankurit, अंकुरित, sprouted, sprout
khesari, खेसारी
green chana, hara chana, choliya, हरा चना, छोलिया
mix dal, panchmel dal, panchratna dal, पंचमेल दाल
`;

export const SEASONINGS = `
salt, namak, नमक, सॉल्ट, साल्ट, नून
rock salt, pink salt, sendha, saindhav, sindhav, sendha namak, सेंधा, सेंधा नमक
black salt, kala namak, sanchal, काला नमक, संचल
turmeric, haldi, halad, हल्दी, हलदी
chilli, chili, chilly, chillies, mirch, mirchi, मिर्च, मिर्ची, मिरची, चिली
red chilli, lal mirch, lal mirchi, लाल मिर्च, लाल मिर्ची > chilli powder, dry chilli, whole chilli, tikhalal, kutilal, kashmirilal, deggi mirch
chilli powder, red chilli powder, mirch powder, lal mirch powder, pisi mirch, मिर्च पाउडर, लाल मिर्च पाउडर, पिसी मिर्च
coriander, dhaniya, dhania, dhana, dhane, kothmir, kothimbir, cilantro, dhaniye, धनिया, धनियां, धनिये
cumin, jeera, jira, zeera, zira, jeere, जीरा, जीरे
shah jeera, shahi jeera, caraway, black cumin, शाह जीरा, शाही जीरा
mustard, sarson, sarso, rai, raai, mohri, सरसों, सरसो, राई, मस्टर्ड
fenugreek, methi, मेथी
kasuri methi, kasoori methi, कसूरी मेथी
fennel, saunf, sauf, sounf, souf, variyali, badishep, aniseed, सौंफ, सौफ
carom, ajwain, ajwan, ajvain, ajowan, ajma, ova, ajwain seeds, अजवाइन, अजवायन, अजवाईन
asafoetida, hing, heeng, hingu, हींग, हिंग
black pepper, pepper, peppercorn, kali mirch, kali mirchi, kali miri, miri, gol mirch, काली मिर्च, गोल मिर्च
white pepper, safed mirch, सफेद मिर्च
long pepper, pipli, pippali, पिपली
clove, laung, lavang, loung, lavanga, लौंग, लवंग, लोंग
cardamom, elaichi, ilaichi, ilaychi, elaychi, elachi, velchi, इलायची, इलाइची, एलाइची, इलाची
black cardamom, badi elaichi, big elaichi, elaichi big, moti elaichi, kali elaichi, masala elaichi, बड़ी इलायची, मोटी इलायची
cinnamon, dalchini, dal chini, daalcheeni, cassia, taj, दालचीनी, तज
bay leaf, bay leaves, tej patta, tejpata, tej pan, tamal patra, तेज पत्ता, तेजपात
nutmeg, jaiphal, jaifal, jayphal, जायफल
mace, javitri, javantri, जावित्री
star anise, chakra phool, chakri phool, badiyan, star phool, चक्र फूल
stone flower, dagad phool, patthar phool, दगड़ फूल, पत्थर फूल
saffron, kesar, keshar, zafran, केसर
nigella, kalvanji, mangrail, मंगरैल, kalonji, mangrail, onion seeds, कलौंजी, मंगरैल
sesame, til, gingelly, till, tilli, तिल, तिल्ली
poppy seeds, khus khus, khas khas, posto, खसखस, पोस्ता
dry mango, amchur, amchoor, aamchur, khatai, अमचूर, आमचूर, खटाई
dry ginger, sonth, saunth, soonth, sunth, सोंठ, सौंठ
tamarind, imli, chinch, इमली
kokum, kokam, amsul, कोकम
anardana, pomegranate seeds, अनारदाना
panch phoron, panch phoran, पंचफोरन
liquorice, mulethi, jeshthamadh, मुलेठी
oregano, ओरिगैनो
baking soda, meetha soda, mitha soda, khane ka soda, khana soda, cooking soda, eating soda, मीठा सोडा, खाने का सोडा, बेकिंग सोडा
baking powder, बेकिंग पाउडर
yeast, khamir, खमीर, यीस्ट
citric acid, nimbu sat, nimbu phool, tatri, नींबू सत, टाटरी
ajinomoto, monosodium glutamate, msg, अजीनोमोटो
edible gum, gond, gondh, dink, dinkh, gaund, गोंद
betel nut, supari, areca nut, सुपारी
catechu, kattha, कत्था
alum, fitkari, phitkari, फिटकरी
coriander cumin, dhana jeera, dhania jeera, धनिया जीरा
chilli flakes, kuti mirch, कुटी मिर्च
sea salt, samudri namak, समुद्री नमक
cubeb, kabab chini, कबाब चीनी
alkanet, ratanjot, रतनजोत
garden cress, halim, aliv, हलीम
tragacanth, katira, कतीरा
silver leaf, vark, varak, chandi vark, वर्क, वरक
slaked lime, chuna, choona, चूना
borax, suhaga, सुहागा
sal ammoniac, nausadar, नौसादर
papad khar, sajji, सज्जी, पापड़ खार
green cardamom, green elaichi, chhoti elaichi, hari elaichi, छोटी इलायची, हरी इलायची > cardamom, elaichi
`;

export const DRY_FRUIT = `
dry fruit, dry fruits, mewa, meva, मेवा, मेवे, ड्राई फ्रूट > almond, cashew, raisin, pista, walnut
almond, badam, baadam, बादाम, बदाम, आलमंड, badaam
cashew, kaju, cashewnut, काजू
raisin, kishmish, kismis, kismish, किशमिश, किसमिस, daakh, dakh, दाख
munakka, manuka, black raisins, मुनक्का
pistachio, pista, पिस्ता
walnut, akhrot, akrot, akrod, अखरोट, akhroot
dates, date, khajur, khajoor, खजूर, khajoor pind, pind khajur
dry dates, chhuhara, chuhara, chuara, kharik, kharek, chhuare, chhuhare, छुहारा, छुआरा, खारक, छुहारे, छुआरे
fig, anjeer, anjir, अंजीर
apricot, khubani, khumani, jardalu, खुबानी
peanut, groundnut, ground nut, moongfali, mungfali, moongphali, singdana, shengdana, sing dana, shing, sing, shenga, mumfali, मूंगफली, सींगदाना, पीनट, मूंगफल्ली, मूमफली, mungphali, falli, fali dana, falli dana, फल्ली, फल्ली दाना, फली दाना, chiniya badam, moongfalli
fox nut, foxnut, makhana, makhane, lotus seeds, मखाना, मखाने
chironji, charoli, चिरौंजी
pine nut, chilgoza, चिलगोजा
dry coconut, copra, khopra, kopra, gari, gola, sukha nariyal, khobra, खोपरा, गरी, गोला, सूखा नारियल
coconut powder, desiccated coconut, grated coconut, nariyal burada, nariyal bura, नारियल बुरादा, नारियल बूरा
melon seeds, magaj, magaz, tarbooj beej, kharbuja beej, मगज, खरबूजा बीज, मगज बीज
flax, flaxseed, linseed, alsi, jawas, अलसी
chia, chiya, चिया
basil seeds, sabja, takmaria, सब्जा
sunflower, surajmukhi, सूरजमुखी, सनफ्लावर
olive, jaitun, zaitun, जैतून, ऑलिव
castor, arandi, अरंडी
prune, प्रून
cranberry, cranberries, क्रैनबेरी
hazelnut, हेजलनट
kernel, giri, गिरी
nut, nuts, नट, नट्स
canola, कैनोला
palm, palmolein, पाम
`;
