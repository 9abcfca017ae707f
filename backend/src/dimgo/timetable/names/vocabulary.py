"""The exceptions to title case, and the timetable's abbreviations and misspellings."""

import re

_ACRONYMS = """
    AIA AM APB APM BBI BBQ BP CAD CCB CCC CDW CICTA CITIC CLP CNEC CNT COFCO CSD CUHK DB DCH DHC DHL
    EAC EKCC ELCHK EMSD FASA FEHD GMB GTC HACTL HAECO HK HKBU HKCCCU HKCEC HKCECE HKDI HKFYG HKIA
    HKICS HKSKH HKSYU HKTA HKU HKUGA HKUST HOS HQ HSBC HSR HZMB IFC II III IIIA ISF ISSF IV IVE IX
    JPC KCR KMB LKWFS LOHAS LR LRT MOKO MTR NOVO OSH PLB PLK PM PRC PTI QESOSA RTHK SAHK SKH SOGO
    STFA TDK THF TKO TVB VI VII VIII VTC WKCD WM YMCA YOHO YWCA
"""

_MIXED_CASE_WORDS = """
    AsiaWorld DHL's EcoPark MOSTown MacDonnell MacLehose MacPherson McDonald's MegaBox PolyU PopCorn
    SkyCity TWGHs
"""

WORD_SPELLINGS = {word.upper(): word for word in (_ACRONYMS + _MIXED_CASE_WORDS).split()}

# Matches in title-cased text. "To" and "On" are also Cantonese syllables, and "The" starts names
# such as The Peak, so those depend on their context.
LOWER_CASE_WORD = re.compile(
    r"(?<=[ (])(?:Adjacent|After|And|At|Before|Behind|Beside|Between|By|During|For|From|In|Inside"
    r"|Its|Near|Of|Opp|Opposite|Or|Outside|Towards|Via|With|Next(?= To))(?= |\.)"
    r"|(?:(?<=Opposite )|(?<=Next )|(?<=Adjacent )|(?<=Entrance )|(?<=day )|(?<=\d ))To\b(?! Kwa\b)"
    r"|(?:(?<=Lay-By )|(?<=Layby )|(?<=Bus Bay )|(?<=Bus Stop ))On\b"
    r"|(?:(?<=Of )|(?<=For )|(?<=By ))The\b|(?<= )The(?= (?:Bus|Junction|Lay-By|Layby|Morning)\b)"
    r"|(?<=-)(?:Bys?|Out|Off|Up)\b"
)

ENGLISH_ABBREVIATIONS = {
    "AVE": "AVENUE",
    "B/T": "BUS TERMINUS",
    "BLDG": "BUILDING",
    "CTR": "CENTRE",
    "EST": "ESTATE",
    "GDN": "GARDEN",
    "GOV'T": "GOVERNMENT",
    "GOVT": "GOVERNMENT",
    "KLN": "KOWLOON",
    "L/P": "LAMP POST",
    "LN": "LANE",
    "O/P": "OPPOSITE",
    "OPP": "OPPOSITE",
    "RD": "ROAD",
    "SCH": "SCHOOL",
    "SEC": "SECONDARY",
}

_MISSPELLINGS_BY_WORD = {
    "AEGEAN": "AEAGAN",
    "AREA": "AREAIS",
    "ARGYLE": "ARYGLE",
    "BEVERLY": "BEVERY",
    "BRAEMAR": "BREAMER",
    "BUILDING": "BUIDLING",
    "BUTLER": "BULTER",
    "CHILDHOOD": "CHIRDHOOD",
    "CHUEN": "CHEUN CHUEU",
    "CIRCULAR": "CIRULAR",
    "COLLINSON": "COLLISON",
    "COMMERCIAL": "COMMERICAL",
    "CYBERPORT": "CYPERPORT",
    "GEORGE": "GEROGE",
    "GLOUCESTER": "GLOUTCESTER",
    "HAIPHONG": "HOIPHONG",
    "HOSPITAL": "HOPSITAL HOSPTIAL",
    "JORDAN": "JORDON",
    "KENNEDY": "KENNNEDY",
    "MARGARET": "MAGARET",
    "MORNING": "MORING",
    "NEAR": "NAER NESR",
    "NETHERSOLE": "NETHESOLE",
    "NGAU": "HGAU",
    "NORTHBOUND": "NORTHOUND",
    "OPPOSITE": "OPPOSIT OPPPOSITE OPPSITE",
    "OUTSIDE": "OTUSIDE OUSIDE OUSTIDE OUTISDE OUTTSIDE",
    "PATH": "PATHT",
    "PENINSULA": "PENINISULA",
    "POLICE": "POLIC",
    "PUBLIC": "PUBIC",
    "RECLAMATION": "RECLAIMATION",
    "ROAD": "RAOD RIAD ROA",
    "SERVICES": "SEVICES",
    "SHERWOOD": "SHERWWOD",
    "SILVERSTRAND": "SILVERSTAND",
    "SPECIAL": "SEPCIAL",
    "STATION": "STAION STATON",
    "TIN": "TIIN",
    "TREASURE": "TRESURE",
    "TSUEN": "TSEUN",
    "YEUNG": "YUENG",
    "YOUTH": "YUTH",
    "YUEN": "YEUN",
}

ENGLISH_CORRECTIONS = {
    misspelling: word
    for word, misspellings in _MISSPELLINGS_BY_WORD.items()
    for misspelling in misspellings.split()
}

# Simplified, variant and look-alike characters, and the ones that are meant.
CHINESE_CORRECTIONS = str.maketrans(
    "别綫巿鐡鑚憇黄茘楼厦啓寳鄕衆覧褔祟", "別線市鐵鑽憩黃荔樓廈啟寶鄉眾覽福崇"
)
