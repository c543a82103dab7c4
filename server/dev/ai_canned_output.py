"""The AI stand-in's fixed answers."""

from pydantic import BaseModel

from labkin.ai.schemas import CoachAnswer, Explanation

CANNED_MODEL_OUTPUTS: dict[type[BaseModel], BaseModel] = {
    Explanation: Explanation(
        meaning="Stand-in text: this test shows how one part of the body was working on the day of the sample.",
        causes="Recent meals, exercise, a short illness and some medicines can all move the result.",
        lifestyle="Regular meals, a daily walk and steady sleep help most results.",
        see_doctor="Take the report to the next appointment, and go sooner with new symptoms.",
    ),
    CoachAnswer: CoachAnswer(
        answer="This is the **stand-in’s answer**, and it is the same for every question.\n\n"
        "• Walk for ten minutes after meals.\n"
        "• Keep bedtime steady, at weekends too.\n"
        "• Take the latest report to the next appointment."
    ),
}
