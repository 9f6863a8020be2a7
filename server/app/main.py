"""Production entry: `uvicorn app.main:app --workers 2`."""

import gc

from app.core.database import create_database_engine
from app.factory import create_app
from app.production import build_gateways, start_process

settings = start_process()
app = create_app(settings, build_gateways(settings, create_database_engine(settings.database_url)))

# Keeps the modules and routes out of garbage collection, where they cause pauses of about 60 ms.
gc.freeze()
# At the default of 700 new objects, collections take up to a tenth of a list's time.
gc.set_threshold(10_000)
