MEMBER = {"ageYears": 68, "sex": "m", "relation": "parent"}
MARKER = {
    "label": "Fasting glucose",
    "value": "7.0",
    "unit": "mmol/L",
    "refLow": 3.9,
    "refHigh": 6.1,
    "grade": "severe",
    "urgency": "consultation_required",
}
EXPLAIN_BODY = {"member": MEMBER, "marker": MARKER}
COACH_MARKER = {**MARKER, "daysAgo": 5, "previous": {"value": "6.3", "unit": "mmol/L", "daysAgo": 240}}
COACH_BODY = {
    "member": MEMBER,
    "markers": [COACH_MARKER],
    "habits": [{"habit": "sleepHours", "average": 6.6, "previousAverage": 7.1, "goal": 7.5}],
    "vitalityScore": None,
    "biologicalAgeDeltaYears": None,
    "history": [{"role": "user", "text": "How is he doing?"}],
    "question": "Is [parent]'s glucose okay?",
}
EXPLANATION = {"meaning": "Blood sugar.", "causes": "Many.", "lifestyle": "Walk.", "seeDoctor": "This week."}
ENDPOINTS = [("/ai/explain", EXPLAIN_BODY), ("/ai/coach", COACH_BODY)]
