// Sold as they are, and also named as the flavour of something else.
export const FLAVOURING_FOODS = `
milk, doodh, dudh, dood, दूध, मिल्क > taaza, toned milk
milk powder, dairy whitener, doodh powder, दूध पाउडर, मिल्क पाउडर, sukha doodh > amulya, everyday
condensed milk, milkmaid, mithai mate, मिल्कमेड
curd, dahi, yogurt, yoghurt, doi, दही, कर्ड, योगर्ट, योगहर्ट, dahee
buttermilk, butter milk, chaas, chhach, chach, chaach, chhaas, mattha, taak, chhachh, chhaach, छाछ, छाँछ, छास, मट्ठा, छांछ
butter, makkhan, makhan, maska, मक्खन, मखन, बटर
peanut butter, पीनट बटर
ghee, ghi, clarified butter, toop, घी
paneer, panir, cottage cheese, पनीर
cheese, चीज
cream, creme, malai, मलाई, क्रीम
khoya, khoa, mawa, mava, खोया, खोआ, मावा
tofu, soya paneer, टोफू
egg, anda, ande, andaa, अंडा, अंडे, अण्डा, एग, ando, andon, baida
chicken, murga, murgi, murgh, मुर्गा, मुर्गी, चिकन, kukkad
mutton, meat, gosht, मटन, मीट, गोश्त
fish, machli, machhli, macchi, मछली, फिश, machhi, macchli, मच्छी
prawn, shrimp, jhinga, झींगा
honey, shahad, shehad, shahed, madhu, शहद, मधु, हनी, shehed, sahad
tea, chai, chay, chaha, chai patti, chay patti, tea leaves, tea powder, patti chai, चाय, टी, चाय पत्ती, टी पत्ती, chaay, chaye, chaipatti > red label, taj mahal, wagh bakri, leaf tea, dust tea
green tea, ग्रीन टी
coffee, kofi, कॉफी, काफी, कोफी, kaafi, kapi powder > nescafe, bru
chocolate, choco, choclate, चॉकलेट, चाकलेट, चोको > dairy milk, kitkat, munch, perk, 5 star, snickers, milkybar, five star, gems
cocoa, कोको
masala, masale, spice, spices, मसाला, मसाले, masalo
garam masala, गरम मसाला, गर्म मसाला
chaat masala, chat masala, चाट मसाला
tea masala, chai masala, चाय मसाला
sambar, sambhar, सांभर, सांबर
seasoning, सीजनिंग
water, pani, paani, jal, mineral water, drinking water, पानी, जल, वाटर, वॉटर, peene pani > bisleri, kinley, aquafina
coconut water, nariyal pani, नारियल पानी
coconut milk, नारियल दूध
soda, सोडा
ice, barf, baraf, बर्फ
vinegar, sirka, सिरका, विनेगर
gulkand, गुलकंद
chhena, chena, छेना
caramel, कैरेमल
butterscotch, बटरस्कॉच
biryani, biriyani, बिरयानी
pulao, pulav, पुलाव
schezwan, szechuan, sichuan, शेजवान, सेजवान
`;

export const PREPARED_FOODS = `
oil, tel, tail, तेल, ऑयल, आयल, ऑइल > mustard oil, sunflower oil, groundnut oil, soyabean oil, rice bran oil, refined sunflower, saffola gold, saffola active, kachi ghani
cooking oil, edible oil, khane ka tel, खाने का तेल > refined oil, mustard oil, sunflower oil, groundnut oil, soyabean oil
mustard oil, sarson tel, sarso tel, kadwa tel, kachi ghani, kachchi ghani, sarsho tel, सरसों तेल, कड़वा तेल, कच्ची घानी
refined oil, refined tel, refine, रिफाइंड तेल, रिफाइन > sunflower oil, soyabean oil, rice bran oil
coconut oil, nariyal tel, khopra tel, gari tel, नारियल तेल, खोपरा तेल, गरी तेल > parachute
vanaspati, dalda, वनस्पति, डालडा
bread, double roti, dabal roti, ब्रेड, डबल रोटी, pav roti, pauroti
pav, pao, paav, bun, ladi pav, पाव, बन
rusk, toast, tost, रस्क, टोस्ट, रस, papay, पापे
khari, puff, खारी, पफ
biscuit, biskut, biskit, biscut, cookie, cookies, biskoot, बिस्कुट, बिस्किट, बिस्किट्स, कुकी, कुकीज > parle g, marie, bourbon, oreo, monaco, krackjack, good day, cracker, 50 50, hide seek, jim jam, milk bikis, dark fantasy, digestive, nutri choice
cracker, क्रैकर
nankhatai, नानखटाई
cake, केक > muffin, brownie
muffin, मफिन
brownie, ब्राउनी
wafer, वेफर, वेफर्स
chips, crisps, चिप्स, wafers > lays, bingo, pringles, potato wafers, potato chips
nachos, nacho, नाचोज
popcorn, पॉपकॉर्न
namkeen, namkin, farsan, नमकीन, फरसाण > bhujia, mixture, sev, chivda, dalmoth, boondi, gathiya, chanachur
snack, nashta, नाश्ता, स्नैक्स > namkeen, chips, kurkure
bhujia, bhujiya, भुजिया
sev, shev, सेव
mixture, मिक्सचर, मिक्चर
puffcorn, corn puffs, पफकॉर्न
chivda, chiwda, chevda, chewda, चिवड़ा
dalmoth, दालमोठ
gathiya, gathia, ganthiya, गाठिया
boondi, bundi, बूंदी
mathri, matthi, मठरी, मट्ठी
chakli, murukku, चकली
khakhra, khakra, खाखरा
bhakarwadi, bakarwadi, भाकरवड़ी
bhel, भेल
pani puri, golgappa, golgappe, puchka, पानी पूरी, गोलगप्पे
papdi, papri, पापड़ी
papad, papar, appalam, pappadam, पापड़
fryums, फ्रायम्स
badi, wadi, vadi, mangodi, बड़ी, मंगोड़ी
samosa, samose, समोसा, समोसे
kachori, कचौरी, कचौड़ी
tikki, cutlet, patty, टिक्की, कटलेट
fries, फ्राइज
nuggets, नगेट्स
kebab, kabab, कबाब
sausage, सॉसेज
momos, momo, मोमोज
pizza, पिज्जा
paratha, parantha, parota, पराठा
roti, chapati, रोटी, चपाती
idli, इडली
dosa, डोसा
upma, उपमा
dhokla, khaman, ढोकला
khichdi, खिचड़ी
batter, बैटर
noodles, noodle, chowmein, chaumin, chaumeen, नूडल्स, नूडल, चाउमीन, chow mein > maggi, yippee, ramen
pasta, पास्ता > macaroni, penne, fusilli, spaghetti
macaroni, मैकरोनी, मैक्रोनी
vermicelli, sevai, sewai, seviyan, sevaiyan, semiya, sevaiya, सेवई, सेवइयां, सिवई, सेवईं
soup, सूप
corn flakes, कॉर्न फ्लेक्स
cereal, सीरियल > corn flakes, muesli, chocos
muesli, granola, मूसली, म्यूसली
pickle, achar, achaar, aachar, loncha, अचार, आचार, athana, lonche
chutney, chatni, चटनी
murabba, मुरब्बा
jam, preserve, जैम, जाम > marmalade
ketchup, tomato sauce, tamatar sauce, catchup, tomato ketchup, केचप, कैचप, टोमैटो सॉस, टमाटर सॉस, कैचअप, केचअप
sauce, sos, saus, सॉस, सोस > ketchup
mayonnaise, mayo, मेयोनीज, मेयो
spread, स्प्रेड
dip, डिप
puree, प्यूरी
paste, पेस्ट > toothpaste
essence, एसेंस
food colour, food color, khane ka rang, खाने का रंग
custard, कस्टर्ड
jelly, जेली
ice cream, आइसक्रीम > kulfi
kulfi, कुल्फी
lassi, लस्सी
shrikhand, श्रीखंड > amrakhand
milkshake, shake, शेक, मिल्कशेक
sweets, mithai, mithaai, मिठाई, मिठाइयां > laddu, barfi, soan papdi, rasgulla, gulab jamun, peda, kaju katli, mysore pak, petha
laddu, ladoo, laddoo, ladu, लड्डू
barfi, burfi, katli, बर्फी, कतली
peda, pedha, पेड़ा
soan papdi, son papdi, sohan papdi, सोन पापड़ी, सोहन पापड़ी
rasgulla, rosogolla, रसगुल्ला, रसगुल्ले
gulab jamun, गुलाब जामुन
rasmalai, रसमलाई
jalebi, जलेबी
halwa, halva, sheera, हलवा
kheer, payasam, खीर
chikki, gajak, gachak, चिक्की, गजक
rewri, revdi, रेवड़ी
aam papad, आम पापड़
dairy milk, डेयरी मिल्क
toffee, candy, tofi, goli, टॉफी, टाफी, कैंडी, गोली, chocolate goli, lemonchus, लेमनचूस > eclairs, lollipop, alpenliebe
lollipop, लॉलीपॉप
chewing gum, bubble gum, chingam, chabane gum, च्युइंगम, चिंगम > center fresh, boomer, orbit
mouth freshener, mukhwas, मुखवास
churan, churna, चूरन, चूर्ण, hazma, hajma, hazme, pachak, हाजमा, पाचक > hajmola
juice, ras, joos, जूस, रस > frooti, maaza, tropicana, real fruit, b natural, paper boat, minute maid, fruit drink, mango drink, aamras
drink, beverage, ड्रिंक
cold drink, soft drink, cool drink, thanda, coldrink, colddrinks, कोल्ड ड्रिंक, ठंडा, कोल्डड्रिंक्स > cola, pepsi, sprite, thums up, fanta, limca, mirinda, 7 up, mountain dew, soda, coca cola
coca cola, coke, कोका कोला, कोक
energy drink, एनर्जी ड्रिंक > red bull, sting
sharbat, sherbet, squash, syrup, शरबत, शर्बत, सिरप > rooh afza
thandai, ठंडाई
jaljeera, jaljira, जलजीरा
health drink, हेल्थ ड्रिंक, doodh powder taakat, taakat powder, takat powder, doodh milane, ताकत का पाउडर > horlicks, bournvita, boost, complan, pediasure, protinex
glucose, ग्लूकोज > glucon d
chyawanprash, chyavanprash, च्यवनप्राश
baby food, बेबी फूड, bachon doodh, bachon khana, baby milk, बच्चों का दूध > cerelac, lactogen, infant formula, nan pro
dog, kutta, kutte, कुत्ता, कुत्ते, डॉग > pedigree, drools
cat, billi, बिल्ली, कैट > whiskas
cigarette, sigret, सिगरेट > gold flake
bidi, beedi, बीड़ी
tobacco, tambaku, khaini, zarda, तंबाकू, खैनी, जर्दा
pan masala, paan masala, gutkha, पान मसाला, गुटखा
beer, बीयर
wine, liquor, sharab, daru, शराब, दारू
sugarcane juice, ganna ras, ganne ras, गन्ने का रस, गन्ना रस
lemonade, nimbu pani, shikanji, नींबू पानी, शिकंजी
pakoda, pakora, pakode, bhajiya, पकौड़ा, पकौड़े, भजिया
namak para, namak pare, nimki, नमकपारा, नमकपारे
shakkar para, shakarpare, shankarpali, शक्करपारा, शक्करपारे
gujiya, karanji, गुझिया, गुजिया
balushahi, बालूशाही
imarti, इमरती
ghevar, घेवर
rabri, rabdi, रबड़ी
kalakand, milk cake, कलाकंद
feni, pheni, फेनी
thepla, थेपला
kulcha, naan, कुलचा, नान
cream roll, क्रीम रोल
pastry, पेस्ट्री
burger, बर्गर
sandwich, सैंडविच
chanachur, चनाचूर
raita, रायता
falooda, फालूदा
rice bran oil, chawal bhusi tel, chawal tel
salted biscuit, namkeen biscuit, namkin biscuit, नमकीन बिस्कुट > monaco, krackjack, cracker, 50 50
banana chips, kela wafer, kela chips, kele chips, केले के चिप्स > banana wafers
wheat bread, atta bread, gehu bread, आटा ब्रेड > brown bread
vegetable masala, sabji masala, sabzi masala, सब्जी मसाला > kitchen king
`;
