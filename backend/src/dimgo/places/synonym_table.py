"""Other words for the categories, and for OpenStreetMap's types and cuisines.

Spaces separate the synonyms, and `_` joins the words of one.
"""

TYPE_SYNONYMS = {
    "bank": "atm cash_machine 銀行 櫃員機 提款機",
    "bar": "pub 酒吧",
    "bike_point": "bicycle 單車",
    "cafe": "coffee 咖啡",
    "clinic": "doctor 診所",
    "convenience": "store 便利店",
    "hotel": "酒店",
    "mall": "商場",
    "museum": "博物館",
    "post_office": "郵局",
    "pub": "bar 酒吧",
    "rail_station": "train 地鐵",
    "restaurant": "餐廳",
    "school": "學校",
    "supermarket": "groceries grocery 超級市場 超市",
}

# These match only as whole words, since `din` must not list every restaurant.
WHOLE_WORD_SYNONYMS = {"dinner": "restaurant", "food": "restaurant", "lunch": "restaurant"}

# A shop or restaurant whose Chinese name contains one of these synonyms also has the speciality.
SPECIALITY_SYNONYMS = {
    "bakery": "bakeries bread 麵包 餅店",
    "books": "bookshop bookstore 書店 書局",
    "bubble_tea": "珍珠奶茶",
    "bureau_de_change": "money_exchange money_changer 找換",
    "burger": "漢堡",
    "cha_chaan_teng": "茶餐廳 冰室",
    "chemist": "pharmacy drugstore 藥房",
    "congee": "粥店 粥麵",
    "dessert": "甜品 糖水",
    "dim_sum": "yum_cha 點心 飲茶 酒樓 茶樓",
    "hairdresser": "barber haircut 理髮 髮廊 髮型",
    "hot_pot": "火鍋 打邊爐",
    "indian": "印度菜",
    "italian": "意大利菜",
    "japanese": "日本菜 日本料理 日式",
    "korean": "韓國菜 韓國料理 韓式",
    "laundry": "洗衣",
    "noodle": "粉麵 麵家 米線",
    "pharmacy": "pharmacies chemist drugstore 藥房 藥業 藥行",
    "pizza": "薄餅",
    "ramen": "拉麵",
    "seafood": "海鮮",
    "sushi": "壽司",
    "thai": "泰國菜 泰式",
    "vegetarian": "素食",
    "vietnamese": "越南菜 越式",
}
