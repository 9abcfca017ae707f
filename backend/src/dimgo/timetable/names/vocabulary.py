"""The exceptions to title case, and the sources' recurring misspellings."""

import re

_ABBREVIATIONS = """
    AIA AM APB APM BBI BBQ BP CAD CCB CCC CDW CLP CNEC CSD CUHK DB DCH DHC DHL EKCC ELCHK EMSD FEHD
    GMB GTC HACTL HAECO HK HKBU HKCEC HKCECE HKDI HKFYG HKIA HKICS HKSKH HKTA HKU HKUST HOS HQ HSBC
    HSR HZMB IFC II III IIIA ISF IV IVE IX JPC KCR KMB LKWFS LOHAS LR LRT MOKO MTR NOVO OSH PLB PLK
    PM PRC QESOSA PTI RTHK SAHK SKH SOGO STFA TDK TKO TVB VI VII VIII VTC WKCD WM YMCA YOHO YWCA
"""

_MIXED_CASE_WORDS = """
    AsiaWorld DHL's MacDonnell MacLehose MacPherson McDonald's MegaBox PolyU PopCorn SkyCity TWGHs
"""

WORD_SPELLINGS = {word.upper(): word for word in (_ABBREVIATIONS + _MIXED_CASE_WORDS).split()}

# Matches in title-cased text. "To" and "On" are also Cantonese syllables, and "The" starts names
# such as The Peak, so those depend on their context.
LOWER_CASE_WORD = re.compile(
    r"(?<=[ (])(?:Adjacent|And|At|Behind|Beside|Between|For|From|In|Inside|Near|Of|Opp|Opposite"
    r"|Outside|Towards|Via|With|Next(?= To))(?= |\.)"
    r"|(?:(?<=Opposite )|(?<=Next )|(?<=Adjacent )|(?<=Entrance )|(?<=day )|(?<=\d ))To\b(?! Kwa)"
    r"|(?:(?<=Lay-By )|(?<=Layby )|(?<=Bus Stop ))On\b"
    r"|(?:(?<=Of )|(?<=For ))The\b"
    r"|(?<=-)(?:By|Out|Off|Up)\b"
)

ENGLISH_CORRECTIONS = {
    "BUIDLING": "BUILDING",
    "CHIRDHOOD": "CHILDHOOD",
    "GLOUTCESTER": "GLOUCESTER",
    "HOSPTIAL": "HOSPITAL",
    "MORING": "MORNING",
    "NAER": "NEAR",
    "NESR": "NEAR",
    "OTUSIDE": "OUTSIDE",
    "OUSTIDE": "OUTSIDE",
    "PUBIC": "PUBLIC",
    "RAOD": "ROAD",
    "YEUN": "YUEN",
}

CHINESE_CORRECTIONS = {"别": "別", "綫": "線", "巿": "市"}
