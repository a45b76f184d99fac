// A small shop for search tests, written the way owners name things: both scripts, odd spellings, packs and loose.
const ROWS = `
Sugar | kg | 48
Sugar Free Biscuits 100 g | pcs | 30
चना | kg | 90
चना दाल | kg | 96
हल्दी | kg | 260
आलू | kg | 30
प्याज़ | kg | 35
गुड़ | kg | 60
Jeera | kg | 400
Dhaniya | kg | 160
Laung | g | 1.5
Mustard Oil | l | 170
Eggs | pcs | 7
Banana | dozen | 60
Ladi Pav | pcs | 25
Everest Pav Bhaji Masala 100 g | pcs | 80
Black Pepper Powder 50 g | pcs | 70
Red Chilli Powder 100 g | pcs | 45
Tata Salt 1 kg | pcs | 28 | Tata
Tata Tea Gold 250 g | pcs | 140 | Tata
Aashirvaad Atta 5 kg | pcs | 260 | Aashirvaad
Amul Butter 100 g | pcs | 58 | Amul
Amul Butter 500 gm | pcs | 280 | Amul
Amul Butter Cookies 200 g | pcs | 50 | Amul
Amul Taaza Milk 500 ml | pcs | 28 | Amul
Peanut Butter 350 g | pcs | 150
Aloo Bhujia 200 g | pcs | 55 | Haldiram's
Parle-G 50 g | pcs | 5 | Parle
Parle-G 100 g | pcs | 10 | Parle
Britannia Good Day Cookies 100 g | pcs | 25 | Britannia
Hide & Seek 120 g | pcs | 30 | Parle
Cadbury 5 Star 22 g | pcs | 10 | Cadbury
Cadbury Dairy Milk Chocolate 50 g | pcs | 45 | Cadbury
KitKat 18 g | pcs | 10
Maggi 2-Minute Noodles 70 g | pcs | 14
MDH Garam Masala 100 g | pcs | 90
Bisleri 1 L | pcs | 20
Bisleri 5 Ltr | pcs | 70
Dates 500gms | g | 120
Colgate Strong Teeth 100 g | pcs | 65
Colgate Strong Teeth 200 g | pcs | 115
Lux 100 g | pcs | 38
Lifeboy Soap 125 g | pcs | 36
Dove Shampoo 180 ml | pcs | 165
Tide Detergent Powder 1 kg | pcs | 125
Surf Excel Bar 250 g | pcs | 35
Nescafé Classic Coffee 50 g | pcs | 190
फेविकोल | pcs | 10`;

export const KIRANA_PRODUCTS = ROWS.trim()
  .split('\n')
  .map((row, at) => {
    const [name, unit, rupees, brand = null] = row.split(' | ');
    return { id: `p${at}`, name, unit, brand, salePricePaise: rupees * 100 };
  });
