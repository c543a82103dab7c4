from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
SAMPLES_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "samples"
